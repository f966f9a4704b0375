import {FlashList} from '@shopify/flash-list';
import MarkdownIt from 'markdown-it';
import {observer} from 'mobx-react';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Markdown from 'react-native-markdown-display';
import {useStore} from '../../stores/context';
import {COLUMN, SPACE, useTheme} from '../../theme';
import EmptyState from '../feedback/empty_state';
import {markdownStyles} from './markdown_styles';
import {RULES} from './rules';

function parserWith(references) {
  const parser = new MarkdownIt({linkify: true});
  return Object.assign(Object.create(parser), {
    parse: text => parser.parse(text, {references}),
  });
}

/** Draws only the pieces of a Markdown file that are near the screen. */
export default observer(function PieceList({pieces, references}) {
  const {links, zoom} = useStore();
  const {colors} = useTheme();
  const parser = useMemo(() => parserWith(references), [references]);
  const look = useMemo(
    () => markdownStyles(colors, zoom.percent / 100),
    [colors, zoom.percent],
  );

  const renderPiece = ({item}) => (
    <View style={[styles.piece, item.isContinued && styles.continued]}>
      <Markdown
        markdownit={parser}
        rules={RULES}
        style={look}
        mergeStyle={false}
        onLinkPress={links.open}>
        {item.text}
      </Markdown>
    </View>
  );

  return (
    <FlashList
      data={pieces}
      renderItem={renderPiece}
      contentContainerStyle={styles.list}
      ListEmptyComponent={
        <EmptyState
          icon="preview"
          title="Nothing to preview"
          message="Tap Edit and write something."
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  list: {paddingBottom: SPACE.huge},
  piece: {...COLUMN, paddingHorizontal: SPACE.large, paddingTop: SPACE.medium},
  continued: {paddingTop: 0},
});
