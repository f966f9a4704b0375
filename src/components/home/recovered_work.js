import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {useStore} from '../../stores/context';
import {SPACE} from '../../theme';
import Banner from '../feedback/banner';

export default observer(function RecoveredWork() {
  const {opening, recovery} = useStore();
  return recovery.offers.map(session => (
    <Banner
      key={session.sessionId}
      icon="restore"
      title="Pick up where you left off"
      message={`Your changes to “${session.name}” were kept, but not saved yet.`}
      actions={[
        {label: 'Restore', onPress: () => opening.restore(session)},
        {label: 'Discard', onPress: () => recovery.discard(session)},
      ]}
      style={styles.offer}
    />
  ));
});

const styles = StyleSheet.create({offer: {marginBottom: SPACE.large}});
