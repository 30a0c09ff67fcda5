<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="48dp" android:height="48dp" android:viewportWidth="32" android:viewportHeight="32">
  <group android:translateX="4" android:translateY="4">
    <path android:pathData="M10 21V15L7 11M6 21V18L3 14V4M14 21V15L17 11M18 21V18L21 14V4" android:strokeColor="#003527" android:strokeWidth="2" android:strokeLineJoin="round" android:strokeLineCap="round" />
  </group>
</vector>
