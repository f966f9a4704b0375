import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../theme';
import {urlFor} from '../../utils/addresses';
import Button from '../controls/button';
import TextField from '../controls/text_field';
import Sheet from './sheet';
import {useSheetCommand} from './use_sheet_command';

export default function LinkSheet({payload: draft}) {
  const run = useSheetCommand();
  const [text, setText] = useState(draft.text);
  const [address, setAddress] = useState(draft.href);
  const [hasTried, setTried] = useState(false);
  const href = urlFor(address);
  const submit = () => (href ? run('setLink', {href, text}) : setTried(true));
  return (
    <Sheet title={draft.isLink ? 'Edit link' : 'Add link'}>
      <View style={styles.fields}>
        <TextField label="Text to show" value={text} onChangeText={setText} />
        <TextField
          label="Address"
          value={address}
          onChangeText={setAddress}
          onSubmitEditing={submit}
          hint="A web address, an email address or a phone number"
          error={
            hasTried &&
            !href &&
            'Enter an address such as example.com or name@example.com.'
          }
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </View>
      <Button
        kind="primary"
        label={draft.isLink ? 'Update link' : 'Add link'}
        onPress={submit}
      />
      {draft.isLink && (
        <Button
          kind="danger"
          label="Remove link"
          onPress={() => run('removeLink')}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: {gap: SPACE.medium, marginBottom: SPACE.small},
});
