import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {useStore} from '../../stores/context';
import {COLUMN, SPACE} from '../../theme';
import Banner from '../feedback/banner';

export default observer(function ConvertBanner() {
  const {is_offered, is_converting, caveat, convert} = useStore().converting;
  return (
    is_offered && (
      <View style={styles.place}>
        <Banner
          icon="lock"
          title="This older Word file is read-only"
          message={caveat}
          actions={[
            {
              label: 'Convert to editable .docx',
              busy: is_converting,
              onPress: convert,
            },
          ]}
        />
      </View>
    )
  );
});

const styles = StyleSheet.create({
  place: {
    ...COLUMN,
    paddingHorizontal: SPACE.large,
    paddingVertical: SPACE.small,
  },
});
