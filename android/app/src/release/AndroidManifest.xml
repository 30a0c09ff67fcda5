<manifest xmlns:android="http://schemas.android.com/apk/res/android">
  <!-- In a debug build this would override usesCleartextTraffic, which Metro needs. -->
  <application android:networkSecurityConfig="@xml/network_security_config" />
</manifest>
