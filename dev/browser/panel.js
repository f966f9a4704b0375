import {useWindowDimensions} from 'react-native';
import {CameraSwitch} from './camera';

const STAND_INS = [
  'Files: a disk in this browser. Each save also downloads.',
  'Scan: the shutter picks a picture, and Tesseract reads it in this browser.',
];

/** The tools beside the phone's frame. */
export function Panel() {
  return (
    useWindowDimensions().width > 500 && (
      <>
        <CameraSwitch />
        <h2>Stand-ins in use</h2>
        <ul>
          {STAND_INS.map(standIn => (
            <li key={standIn}>{standIn}</li>
          ))}
        </ul>
      </>
    )
  );
}
