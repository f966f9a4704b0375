import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useDevice, useStore} from '../../stores/context';
import Dialog from './dialog';

/**
 * Shows the current question over the app. It is no Modal, because iOS cannot present
 * the save picker from a modal that is on its way out.
 */
export default observer(function DialogHost({children}) {
  const {dialogs, page} = useStore();
  const {onBackPress} = useDevice();
  const question = dialogs.current;

  useEffect(() => {
    if (question) {
      Keyboard.dismiss();
      page.tell('blur');
      return onBackPress(() => dialogs.answer());
    }
  }, [dialogs, onBackPress, page, question]);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={Boolean(question)}
        style={styles.app}>
        {children}
      </View>
      {question && dialogs.open_sheets === 0 && (
        <Dialog {...question} onAnswer={dialogs.answer} />
      )}
    </>
  );
});

const styles = StyleSheet.create({app: {flex: 1}});
