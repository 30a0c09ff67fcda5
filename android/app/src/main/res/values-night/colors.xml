<resources>
  <color name="page">#050907</color>
  <color name="ink">#92e2c8</color>
</resources>
