import {useStore} from '../../stores/context';
import StatusLine from './status_line';

export default function OnDeviceLine() {
  const {assistant, gate} = useStore();
  const toCloud = {
    label: 'Use the cloud',
    icon: 'cloud',
    onPress: () => assistant.switchToCloud(),
  };
  return (
    <StatusLine text="Nothing is sent" action={gate.is_set_up && toCloud} />
  );
}
