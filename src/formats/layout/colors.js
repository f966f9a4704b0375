import {colord, extend} from 'colord';
import a11y from 'colord/plugins/a11y';
import memoize from 'lodash-es/memoize';

extend([a11y]);

// Between them, these keep any ink readable on any fill in dark mode.
const DARKEST_INK = 0.42;
const LIGHTEST_FILL = 0.05;

const isHex = value => /^[\da-f]{6}$/i.test(value);

/** Of each pair of switches, the style sheet leaves one unset, so that its fallback is used. */
const either = ([first, firstValue], [second, secondValue]) =>
  `var(--${first},${firstValue}) var(--${second},${secondValue})`;

const byScheme = (light, dark) => either(['light', light], ['dark', dark]);

function shift(color, step, isDone) {
  return isDone(color.luminance())
    ? color.toHex()
    : shift(color.lighten(step), step, isDone);
}

function mirrored(color) {
  const {h, s, l} = color.toHsl();
  return colord({h, s: Math.min(s, 70), l: 12 + (100 - l) * 0.83});
}

/** A colour for text. White text whose backdrop cannot be drawn is darkened, not lost. */
export const ink = memoize(hex => {
  const color = colord(hex);
  const onPaper = shift(color, -0.05, luminance => luminance < 0.18);
  return byScheme(
    color.luminance() > 0.75
      ? either(['on-fill', hex], ['on-paper', onPaper])
      : hex,
    shift(
      color.toHsl().l < 50 ? mirrored(color) : color,
      0.04,
      luminance => luminance >= DARKEST_INK,
    ),
  );
});

export const lineColor = memoize(hex =>
  byScheme(hex, mirrored(colord(hex)).alpha(0.55).toHex()),
);

/** The declarations for a background, with the colour that automatic text takes on it. */
export const fill = memoize(hex => {
  const color = colord(hex);
  const isPale = color.luminance() > 0.75;
  return {
    'background-color': byScheme(
      hex,
      shift(
        color.toHsl().l > 50 ? mirrored(color) : color,
        -0.03,
        luminance => luminance <= LIGHTEST_FILL,
      ),
    ),
    '--auto': byScheme(color.luminance() < 0.18 ? '#fff' : '#000', '#fff'),
    '--on-fill': !isPale && 'initial',
    '--on-paper': !isPale && 'var(--off)',
  };
});

const ATTRIBUTES = {
  text: ['w:val', 'w:themeColor', 'w:themeTint', 'w:themeShade'],
  line: ['w:color', 'w:themeColor', 'w:themeTint', 'w:themeShade'],
  fill: ['w:fill', 'w:themeFill', 'w:themeFillTint', 'w:themeFillShade'],
};

/** The colour that an element gives for 'text', a 'line' or a 'fill', or null for automatic. */
export function colorOf(element, use, theme) {
  const [own, name, tint, shade] = ATTRIBUTES[use].map(
    attribute => element?.attrs[attribute],
  );
  const themed = name && theme.color(name);
  if (!isHex(themed)) {
    return isHex(own) ? `#${own}` : null;
  }
  if (!tint && !shade) {
    return `#${themed}`;
  }
  const {l, ...hue} = colord(`#${themed}`).toHsl();
  const share = parseInt(tint ?? shade, 16) / 255;
  return colord({
    ...hue,
    l: l * share + (tint ? 100 * (1 - share) : 0),
  }).toHex();
}

/** The declarations for a w:shd. A pattern is drawn as the tone that it averages to. */
export function shading(element, theme) {
  const pattern = element?.attrs['w:val'];
  const cover =
    pattern === 'solid' ? 1 : (/^pct(\d+)$/.exec(pattern)?.[1] ?? 0) / 100;
  const back = pattern !== 'nil' && colorOf(element, 'fill', theme);
  if (!back && !cover) {
    return {};
  }
  const under = colord(back || '#fff').toRgb();
  const over = colord(colorOf(element, 'line', theme) ?? '#000').toRgb();
  const blend = channel =>
    under[channel] + (over[channel] - under[channel]) * cover;
  const hex = colord({r: blend('r'), g: blend('g'), b: blend('b')}).toHex();
  return hex === '#ffffff'
    ? {'background-color': 'var(--ground)', '--auto': 'var(--text)'}
    : fill(hex);
}
