import {DARK, LIGHT} from '../../src/theme/colors';

const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const NOTICE = '<!-- Written by `npm run icons`. -->';

const colors = ({ground, accent}) => `${NOTICE}
<resources>
  <color name="ground">${ground}</color>
  <color name="accent">${accent}</color>
  <color name="icon_ground">${LIGHT.accent}</color>
</resources>
`;

const vectorPath = ({outline, opacity}, ink) => `
  <path
    android:fillColor="${ink}"
    android:fillAlpha="${opacity}"
    android:fillType="evenOdd"
    android:pathData="${outline}" />`;

const vector = (paths, ink) => `${NOTICE}
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">${paths.map(path => vectorPath(path, ink)).join('')}
</vector>
`;

/** Android 7 has no adaptive icons. */
const flatIcons = paint =>
  Object.entries(DENSITIES).map(([density, scale]) => [
    `mipmap-${density}/ic_launcher.png`,
    paint(48 * scale, {
      ink: LIGHT.onAccent,
      ground: LIGHT.accent,
      radius: '50%',
    }),
  ]);

export const androidResources = ({paths, paint}) => ({
  'values/colors.xml': colors(LIGHT),
  'values-night/colors.xml': colors(DARK),
  'drawable/icon_sheet.xml': vector(paths, LIGHT.onAccent),
  'drawable/launch_sheet.xml': vector(paths, '@color/accent'),
  ...Object.fromEntries(flatIcons(paint)),
});
