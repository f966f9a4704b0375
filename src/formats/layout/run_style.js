import {pointsOf} from '../docx/units';
import {isOn, valueOf} from '../xml/query';
import {colorOf, fill, ink, shading} from './colors';
import {pt} from './css';
import {font} from './fonts';

const HIGHLIGHTS = new Map(
  Object.entries({
    yellow: '#ffff00',
    green: '#00ff00',
    cyan: '#00ffff',
    magenta: '#ff00ff',
    blue: '#0000ff',
    red: '#ff0000',
    darkBlue: '#000080',
    darkCyan: '#008080',
    darkGreen: '#008000',
    darkMagenta: '#800080',
    darkRed: '#800000',
    darkYellow: '#808000',
    darkGray: '#808080',
    lightGray: '#c0c0c0',
    black: '#000000',
  }),
);

const UNDERLINES = [
  [/^double/, 'double'],
  [/^dotted/, 'dotted'],
  [/dash/i, 'dashed'],
  [/^wav/, 'wavy'],
];

const toggle = (element, on, off) => element && (isOn(element) ? on : off);

/** The paragraph says what the reverse of its own look is, if that is not `on`. */
const reversible = (element, on) =>
  element?.reverses
    ? `var(--reversed-${on}, ${on})`
    : toggle(element, on, 'normal');

function decoration(run) {
  const underline = valueOf(run['w:u']) ?? 'none';
  return [
    underline !== 'none' && 'underline',
    (isOn(run['w:strike']) || isOn(run['w:dstrike'])) && 'line-through',
  ]
    .filter(Boolean)
    .join(' ');
}

function raising(run) {
  const position = {superscript: 'super', subscript: 'sub'}[
    valueOf(run['w:vertAlign'])
  ];
  return (
    position && {'vertical-align': position, '--script': 0.66, 'line-height': 0}
  );
}

/** CSS declarations for what a set of run properties says. What it leaves open is inherited. */
export function runStyle(run, theme) {
  const fonts = run['w:rFonts']?.attrs;
  const fontName = theme.font(fonts?.['w:asciiTheme']) ?? fonts?.['w:ascii'];
  const isComplex = isOn(run['w:rtl']) || isOn(run['w:cs']);
  const property = name => (isComplex && run[`${name}Cs`]) || run[name];
  const color = colorOf(run['w:color'], 'text', theme);
  const highlight = HIGHLIGHTS.get(valueOf(run['w:highlight']));
  const spacing = pointsOf(valueOf(run['w:spacing']));
  return {
    ...(fontName && font(fontName)),
    '--size': pointsOf(valueOf(property('w:sz')), 2) || null,
    '--ink': color ? ink(color) : run['w:color'] && 'initial',
    'font-weight': reversible(property('w:b'), 'bold'),
    'font-style': reversible(property('w:i'), 'italic'),
    'font-variant': toggle(run['w:smallCaps'], 'small-caps', 'normal'),
    'text-transform': toggle(run['w:caps'], 'uppercase', 'none'),
    'text-decoration-line': decoration(run),
    'text-decoration-style': UNDERLINES.find(([pattern]) =>
      pattern.test(valueOf(run['w:u'])),
    )?.[1],
    'letter-spacing': spacing !== 0 && pt(spacing),
    display: isOn(run['w:vanish']) && 'none',
    ...raising(run),
    ...(highlight ? fill(highlight) : shading(run['w:shd'], theme)),
  };
}
