<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="24dp" android:height="24dp" android:viewportWidth="100" android:viewportHeight="100">
  <group android:translateX="0" android:translateY="0">
    <path android:pathData="M22 88V50C22 31 37 22 50 10C63 22 78 31 78 50V88ZM50 12V42" android:strokeColor="#ffffff" android:strokeWidth="5.5" android:strokeLineJoin="round" android:strokeLineCap="round" />
    <path android:pathData="M50.00 40.00L54.98 44.98L62.02 44.98L62.02 52.02L67.00 57.00L62.02 61.98L62.02 69.02L54.98 69.02L50.00 74.00L45.02 69.02L37.98 69.02L37.98 61.98L33.00 57.00L37.98 52.02L37.98 44.98L45.02 44.98Z" android:fillColor="#ffffff" />
  </group>
</vector>
