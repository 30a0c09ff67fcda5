<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="48dp" android:height="48dp" android:viewportWidth="32" android:viewportHeight="32">
  <group android:translateX="4" android:translateY="4">
    <path android:pathData="M4 10V14M8 6V18M12 3V21M16 8V16M20 11V13" android:strokeColor="#003527" android:strokeWidth="2" android:strokeLineJoin="round" android:strokeLineCap="round" />
  </group>
</vector>
