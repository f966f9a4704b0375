import {Pressable, Text, View} from 'react-native';
import PreviewImage from './preview_image';

const TASK = /^\[([ x])\] /i;

const firstLeaf = node =>
  node.children.length > 0 ? firstLeaf(node.children[0]) : node;

function markerOf(item, list) {
  const [, tick] = TASK.exec(firstLeaf(item).content) ?? [];
  if (tick) {
    return tick === ' ' ? '☐' : '☒';
  }
  return list.type === 'bullet_list'
    ? '•'
    : `${Number(list.attributes.start ?? 1) + item.index}.`;
}

const heading = level => (node, children, parents, styles) => (
  <View
    key={node.key}
    accessible
    role="heading"
    aria-level={level}
    style={styles[`_VIEW_SAFE_${node.type}`]}>
    {children}
  </View>
);

const link = Component => (node, children, parents, styles, open) => (
  <Component
    key={node.key}
    role="link"
    onPress={() => open(node.attributes.href)}>
    {children}
  </Component>
);

/** Where the preview differs from react-native-markdown-display's own rules. */
export const RULES = {
  ...Object.fromEntries(
    [1, 2, 3, 4, 5, 6].map(level => [`heading${level}`, heading(level)]),
  ),
  link: link(Text),
  blocklink: link(Pressable),
  image: ({key, attributes}) => <PreviewImage key={key} {...attributes} />,
  softbreak: (node, children, parents, styles, inherited) => (
    <Text key={node.key} style={inherited}>
      {' '}
    </Text>
  ),

  textgroup(node, children, [{attributes}]) {
    const [, textAlign] = /text-align:(\w+)/.exec(attributes?.style) ?? [];
    return (
      <Text key={node.key} selectable style={{textAlign}}>
        {children}
      </Text>
    );
  },

  text(node, children, parents, styles, inherited) {
    const item = parents.find(({type}) => type === 'list_item');
    const opensItem = item && firstLeaf(item) === node;
    return (
      <Text key={node.key} style={inherited}>
        {opensItem ? node.content.replace(TASK, '') : node.content}
      </Text>
    );
  },

  list_item: (node, children, [list], styles, inherited) => (
    <View key={node.key} style={styles.list_item}>
      <Text style={[inherited, styles.list_marker]}>
        {markerOf(node, list)}
      </Text>
      <View style={styles.list_content}>{children}</View>
    </View>
  ),
};
