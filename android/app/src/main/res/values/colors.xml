<resources>
  <color name="emerald">#003527</color>
  <color name="page">#fbfbe2</color>
  <color name="ink">#064e3b</color>
</resources>
