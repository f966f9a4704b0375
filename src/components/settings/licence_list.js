import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import licences from '../../../generated/licences.json';
import {COLUMN, SPACE} from '../../theme';
import ActionCell from '../cells/action_cell';
import Label from '../text/label';

/** The packages that Deckle is built on. Each opens to show its notice. */
export default function LicenceList() {
  const [open, setOpen] = useState(null);
  const renderPackage = ({item}) => (
    <View style={styles.row}>
      <ActionCell
        label={item.name}
        detail={`${item.version} · ${item.licence}`}
        trailing={item === open ? 'up' : 'down'}
        aria-expanded={item === open}
        onPress={() => setOpen(item === open ? null : item)}
      />
      {item === open && (
        <Label selectable type="caption" color="quiet" style={styles.notice}>
          {item.notice.map(index => licences.paragraphs[index]).join('\n\n')}
        </Label>
      )}
    </View>
  );
  return (
    <FlashList
      data={licences.packages}
      renderItem={renderPackage}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: {paddingVertical: SPACE.large},
  row: {...COLUMN, paddingHorizontal: SPACE.large, paddingBottom: SPACE.small},
  notice: {padding: SPACE.large},
});
