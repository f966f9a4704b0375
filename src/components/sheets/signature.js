import {observer} from 'mobx-react';
import {useState} from 'react';
import {SheetManager} from 'react-native-actions-sheet';
import {useStore} from '../../stores/context';
import {INKS} from '../../stores/enums/inks';
import Button from '../controls/button';
import ChoiceChips from '../controls/choice_chips';
import IconButton from '../controls/icon_button';
import ActionBar from '../layout/action_bar';
import Row from '../layout/row';
import KeptSignature from '../signature/kept_signature';
import SignaturePad from '../signature/signature_pad';
import Label from '../text/label';
import Sheet from './sheet';

export default observer(function SignatureSheet({sheetId}) {
  const {signature} = useStore();
  const [drawn, setDrawn] = useState([]);
  const [isInserted, setInserted] = useState(false);
  const isBlank = drawn.length === 0;

  function insert() {
    setInserted(true);
    if (!isBlank) {
      signature.keep(drawn);
    }
    signature.insert();
    SheetManager.hide(sheetId);
  }

  const inserting = {
    kind: 'primary',
    icon: 'sign',
    label: 'Insert signature',
    disabled: isInserted || (isBlank && !signature.is_kept),
    onPress: insert,
  };

  return (
    // A stroke must not drag the sheet, nor a stray touch close it on a drawing.
    <Sheet
      title="Sign"
      gestureEnabled={false}
      closeOnTouchBackdrop={isBlank}
      footer={<ActionBar actions={[inserting]} />}>
      {signature.is_kept ? (
        <KeptSignature strokes={signature.strokes} color={signature.ink} />
      ) : (
        <SignaturePad
          strokes={drawn}
          color={signature.ink}
          onStroke={stroke => setDrawn(strokes => [...strokes, stroke])}
        />
      )}
      <Row wrap spread>
        <ChoiceChips
          label="Ink"
          options={INKS}
          value={signature.ink}
          onChange={signature.setInk}
        />
        {signature.is_kept ? (
          <IconButton
            icon="trash"
            color="danger"
            label="Delete signature"
            onPress={() => signature.delete()}
          />
        ) : (
          <Row>
            <IconButton
              icon="undo"
              color="accent"
              label="Undo stroke"
              disabled={isBlank}
              onPress={() => setDrawn(drawn.slice(0, -1))}
            />
            <Button
              kind="plain"
              label="Clear"
              disabled={isBlank}
              onPress={() => setDrawn([])}
            />
          </Row>
        )}
      </Row>
      <Label type="caption" color="quiet">
        Kept on this device until you delete it.
      </Label>
    </Sheet>
  );
});
