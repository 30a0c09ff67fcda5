<resources>
  <string name="app_name">Munis</string>
</resources>