<!-- Written by `npm run icons`. -->
<resources>
  <color name="ground">#151C22</color>
  <color name="accent">#5EEAD4</color>
  <color name="icon_ground">#0F766E</color>
</resources>
