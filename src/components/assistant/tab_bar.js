import {observer} from 'mobx-react';
import {View} from 'react-native';
import {useStore} from '../../stores/context';
import {AI_ACTIONS} from '../../stores/enums/ai_actions';
import {RADIUS, themedStyles} from '../../theme';
import Tappable from '../controls/tappable';
import Label from '../text/label';
import {TABS} from './tabs';

export default observer(function TabBar() {
  const {assistant} = useStore();
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.bar}>
      {Object.keys(TABS).map(tab => {
        const isOpen = tab === assistant.tab;
        return (
          <Tappable
            key={tab}
            role="tab"
            aria-selected={isOpen}
            onPress={() => assistant.update({tab})}
            style={[styles.tab, isOpen && styles.open]}>
            <Label
              type="label"
              color={isOpen ? 'onAccent' : 'text'}
              maxFontSizeMultiplier={1.4}>
              {AI_ACTIONS[tab]}
            </Label>
          </Tappable>
        );
      })}
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderRadius: RADIUS,
    backgroundColor: colors.card,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
  open: {backgroundColor: colors.accent},
}));
