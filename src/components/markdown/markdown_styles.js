import {Platform} from 'react-native';
import {RADIUS, SPACE} from '../../theme';

const MONOSPACE = Platform.select({ios: 'Menlo', default: 'monospace'});

/** The preview's look at a zoom `scale`, by react-native-markdown-display's names. */
export function markdownStyles(colors, scale) {
  const sized = (size, leading = 1.5) => ({
    fontSize: size * scale,
    lineHeight: size * scale * leading,
  });
  const heading = size => ({
    ...sized(size, 1.25),
    fontWeight: '700',
    marginTop: SPACE.small,
  });
  const code = {fontFamily: MONOSPACE, backgroundColor: colors.card};
  const codeBlock = {
    ...code,
    ...sized(14),
    padding: SPACE.medium,
    borderRadius: RADIUS,
    overflow: 'hidden',
  };
  const cell = {...sized(15, 1.35), flex: 1, padding: SPACE.small};
  return {
    body: {...sized(17), color: colors.text},
    paragraph: {marginVertical: 0},
    heading1: heading(28),
    heading2: heading(22),
    heading3: heading(19),
    heading4: heading(17),
    heading5: heading(16),
    heading6: {...heading(15), color: colors.quiet},
    strong: {fontWeight: '700'},
    em: {fontStyle: 'italic'},
    s: {textDecorationLine: 'line-through'},
    link: {color: colors.accent, textDecorationLine: 'underline'},
    code_inline: code,
    code_block: codeBlock,
    fence: codeBlock,
    blockquote: {
      gap: SPACE.small,
      paddingLeft: SPACE.medium,
      borderLeftWidth: 3,
      borderColor: colors.accent,
      color: colors.quiet,
    },
    hr: {height: 1, marginVertical: SPACE.small, backgroundColor: colors.line},
    list_item: {flexDirection: 'row', gap: SPACE.small, paddingTop: 2},
    list_marker: {
      minWidth: 20 * scale,
      textAlign: 'right',
      color: colors.quiet,
    },
    list_content: {flex: 1},
    table: {borderTopWidth: 1, borderColor: colors.line},
    thead: {backgroundColor: colors.card},
    tr: {flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.line},
    th: {...cell, fontWeight: '600'},
    td: cell,
  };
}
