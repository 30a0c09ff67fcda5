<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="48dp" android:height="48dp" android:viewportWidth="32" android:viewportHeight="32">
  <group android:translateX="4" android:translateY="4">
    <path android:pathData="M10.00 18.00a2 2 0 1 0 4 0a2 2 0 1 0 -4 0ZM14.82 16.25a2 2 0 1 0 4 0a2 2 0 1 0 -4 0ZM17.39 11.80a2 2 0 1 0 4 0a2 2 0 1 0 -4 0ZM16.50 6.75a2 2 0 1 0 4 0a2 2 0 1 0 -4 0ZM12.57 3.45a2 2 0 1 0 4 0a2 2 0 1 0 -4 0ZM7.43 3.45a2 2 0 1 0 4 0a2 2 0 1 0 -4 0ZM3.50 6.75a2 2 0 1 0 4 0a2 2 0 1 0 -4 0ZM2.61 11.80a2 2 0 1 0 4 0a2 2 0 1 0 -4 0ZM5.18 16.25a2 2 0 1 0 4 0a2 2 0 1 0 -4 0Z" android:fillColor="#003527" />
    <path android:pathData="M12 19V23" android:strokeColor="#003527" android:strokeWidth="2" android:strokeLineJoin="round" android:strokeLineCap="round" />
  </group>
</vector>
