<resources>
  <string name="app_name">مؤنس</string>
</resources>
