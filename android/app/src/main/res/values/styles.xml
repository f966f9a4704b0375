<resources>
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:windowBackground">@color/ground</item>
    <!-- The selection and its handles, in fields and in the document. -->
    <item name="colorAccent">@color/accent</item>
  </style>

  <style name="LaunchTheme" parent="Theme.SplashScreen">
    <item name="windowSplashScreenBackground">@color/ground</item>
    <item name="windowSplashScreenAnimatedIcon">@drawable/launch_sheet</item>
    <item name="postSplashScreenTheme">@style/AppTheme</item>
  </style>
</resources>
