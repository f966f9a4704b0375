<!-- Written by `npm run icons`. -->
<resources>
  <color name="ground">#FFFFFF</color>
  <color name="accent">#0F766E</color>
  <color name="icon_ground">#0F766E</color>
</resources>
