<resources>
  <color name="splashscreen_background">#F7FAF8</color>
  <color name="iconBackground">#047857</color>
  <color name="colorPrimary">#047857</color>
</resources>