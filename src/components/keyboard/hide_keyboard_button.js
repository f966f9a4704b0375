import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import {useStore} from '../../stores/context';
import ToolButton from '../controls/tool_button';

/** An iPhone's keyboard has no key that puts it away. Android sends neither of these events. */
export default function HideKeyboardButton() {
  const {page} = useStore();
  const [isKeyboardUp, setKeyboardUp] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardWillShow', () => setKeyboardUp(true)),
      Keyboard.addListener('keyboardWillHide', () => setKeyboardUp(false)),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  return (
    isKeyboardUp && (
      <ToolButton
        label="Hide keyboard"
        icon="hide_keyboard"
        onPress={() => page.tell('blur')}
      />
    )
  );
}
