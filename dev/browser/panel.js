import {useWindowDimensions} from 'react-native';
import {CameraSwitch} from './camera';
import {FileTools} from './file_tools';
import {OfflineSwitch} from './network';
import {SERVICE_STAND_INS} from './services';

const STAND_INS = [
  'Files: a disk in this browser. Each save also downloads.',
  'Scan: the shutter picks a picture, and Tesseract reads it in this browser.',
];

/** The tools beside the phone's frame. */
export function Panel() {
  return (
    useWindowDimensions().width > 500 && (
      <>
        <FileTools />
        <CameraSwitch />
        <OfflineSwitch />
        <h2>Stand-ins in use</h2>
        <ul>
          {[...STAND_INS, ...SERVICE_STAND_INS].map(standIn => (
            <li key={standIn}>{standIn}</li>
          ))}
        </ul>
      </>
    )
  );
}
