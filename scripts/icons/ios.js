import {DARK, LIGHT} from '../../src/theme/colors';

const THEMES = Object.entries({light: LIGHT, dark: DARK});
const LAUNCH_POINTS = 160;

// iOS puts its own ground behind the dark icon, and colours the tinted one.
const ICON_LOOKS = Object.entries({
  light: {ink: LIGHT.onAccent, ground: LIGHT.accent},
  dark: {ink: DARK.accent},
  tinted: {ink: 'white', ground: 'black'},
});

const variant = (value, fields) => ({
  idiom: 'universal',
  ...(value !== 'light' && {appearances: [{appearance: 'luminosity', value}]}),
  ...fields,
});

const contents = (set, lists) => ({
  [`${set}/Contents.json`]: `${JSON.stringify({...lists, info: {author: 'xcode', version: 1}}, null, 2)}\n`,
});

const imageSet = (set, pictures) => ({
  ...contents(set, {images: pictures.map(([image]) => image)}),
  ...Object.fromEntries(
    pictures.map(([{filename}, png]) => [`${set}/${filename}`, png]),
  ),
});

function colorSet(set, name) {
  const colors = THEMES.map(([appearance, theme]) => {
    const [red, green, blue] = theme[name].match(/\w\w/g).map(at => `0x${at}`);
    const components = {red, green, blue, alpha: '1.000'};
    return variant(appearance, {color: {'color-space': 'srgb', components}});
  });
  return contents(set, {colors});
}

const appIcons = paint =>
  ICON_LOOKS.map(([appearance, look]) => [
    variant(appearance, {
      filename: `${appearance}.png`,
      platform: 'ios',
      size: '1024x1024',
    }),
    paint(1024, look),
  ]);

const launchPictures = paint =>
  THEMES.flatMap(([appearance, {accent}]) =>
    [2, 3].map(scale => [
      variant(appearance, {
        filename: `${appearance}@${scale}x.png`,
        scale: `${scale}x`,
      }),
      paint(LAUNCH_POINTS * scale, {ink: accent}),
    ]),
  );

export const iosAssets = ({paint}) => ({
  ...imageSet('AppIcon.appiconset', appIcons(paint)),
  ...imageSet('LaunchSheet.imageset', launchPictures(paint)),
  ...colorSet('Ground.colorset', 'ground'),
  ...colorSet('Accent.colorset', 'accent'),
});
