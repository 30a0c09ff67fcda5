<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="colorPrimary">@color/emerald</item>
    <item name="colorAccent">@color/ink</item>
    <item name="android:windowBackground">@color/page</item>
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <item name="android:navigationBarColor">@android:color/transparent</item>
    <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
    <!-- With this on, Android 15 can drop the last word of an Arabic line. -->
    <item name="android:useBoundsForWidth" tools:targetApi="35">false</item>
  </style>

  <style name="BootTheme" parent="Theme.BootSplash">
    <item name="bootSplashBackground">@color/emerald</item>
    <item name="bootSplashLogo">@drawable/splash_mark</item>
    <item name="darkContentBarsStyle">false</item>
    <item name="postBootSplashTheme">@style/AppTheme</item>
  </style>
</resources>
