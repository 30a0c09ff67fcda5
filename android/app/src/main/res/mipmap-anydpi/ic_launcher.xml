<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="48dp" android:height="48dp" android:viewportWidth="135" android:viewportHeight="135">
  <path android:pathData="M0 0H135V135H0Z" android:fillColor="#003527" />
  <group android:translateX="17.5" android:translateY="17.5">
    <path android:pathData="M22 88V50C22 31 37 22 50 10C63 22 78 31 78 50V88ZM50 12V42" android:strokeColor="#fbfbe2" android:strokeWidth="5.5" android:strokeLineJoin="round" android:strokeLineCap="round" />
    <path android:pathData="M50.00 40.00L54.98 44.98L62.02 44.98L62.02 52.02L67.00 57.00L62.02 61.98L62.02 69.02L54.98 69.02L50.00 74.00L45.02 69.02L37.98 69.02L37.98 61.98L33.00 57.00L37.98 52.02L37.98 44.98L45.02 44.98Z" android:fillColor="#fed65b" />
  </group>
</vector>
