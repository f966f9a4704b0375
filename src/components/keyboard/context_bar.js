import {observer} from 'mobx-react';
import {ScrollView, StyleSheet} from 'react-native';
import {useStore} from '../../stores/context';
import {SPACE} from '../../theme';
import Button from '../controls/button';
import Rule from '../layout/rule';
import {showLinkSheet, showing} from '../sheets/showing';

const RESIZE_STEP = 1.25;

function actionsFor({editor: {current, status, run}, find, links}) {
  if (current?.format !== 'docx' || !status.has_caret || find.is_open) {
    return [];
  }
  if (status.is_on_picture) {
    return [
      {
        label: 'Smaller',
        icon: 'minus',
        onPress: () => run('resizePicture', {factor: 1 / RESIZE_STEP}),
      },
      {
        label: 'Larger',
        icon: 'add',
        onPress: () => run('resizePicture', {factor: RESIZE_STEP}),
      },
      {
        label: 'Delete',
        'aria-label': 'Delete picture',
        icon: 'trash',
        onPress: () => run('removePicture'),
      },
    ];
  }
  const onLink = status.link && [
    {
      label: status.link.href ? 'Open link' : 'Go there',
      icon: 'open_outside',
      onPress: () => links.follow(status.link),
    },
    {
      label: 'Edit link',
      icon: 'edit',
      onPress: () => showLinkSheet({links}),
    },
  ];
  const inTable = status.is_in_table && [
    {
      label: 'Row',
      'aria-label': 'Add row',
      icon: 'add',
      onPress: () => run('addRow', {isAfter: true}),
    },
    {
      label: 'Column',
      'aria-label': 'Add column',
      icon: 'add',
      onPress: () => run('addColumn', {isAfter: true}),
    },
    {
      label: 'Edit table',
      icon: 'table',
      onPress: showing('table'),
    },
  ];
  return [...(onLink || []), ...(inTable || [])];
}

/** What can be done with the picture, link or table at the caret. */
export default observer(function ContextBar() {
  const actions = actionsFor(useStore());
  return (
    actions.length > 0 && (
      <>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          style={styles.bar}>
          {actions.map(action => (
            <Button
              key={action.label}
              kind="plain"
              style={styles.action}
              {...action}
            />
          ))}
        </ScrollView>
        <Rule />
      </>
    )
  );
});

const styles = StyleSheet.create({
  bar: {flexGrow: 0},
  action: {paddingHorizontal: SPACE.medium, paddingVertical: SPACE.tiny},
});
