import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {useStore} from '../../stores/context';
import IconButton from '../controls/icon_button';
import TextField from '../controls/text_field';
import Row from '../layout/row';
import Label from '../text/label';

export default observer(function PageText({page, number, onLayout}) {
  const {scan} = useStore();
  return (
    <View onLayout={onLayout}>
      <Row>
        <Label type="heading" role="heading" style={styles.title}>
          Page {number}
        </Label>
        <IconButton
          icon="retry"
          color="accent"
          label={`Retake page ${number}`}
          onPress={() => scan.retake(page)}
        />
        <IconButton
          icon="trash"
          color="danger"
          label={`Remove page ${number}`}
          onPress={() => scan.remove(page)}
        />
      </Row>
      <TextField
        bare
        multiline
        label={`Text of page ${number}`}
        value={page.text}
        onChangeText={page.correct}
      />
    </View>
  );
});

const styles = StyleSheet.create({title: {flex: 1}});
