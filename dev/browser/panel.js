import {useWindowDimensions} from 'react-native';

const STAND_INS = ['Files: a disk in this browser. Each save also downloads.'];

/** The tools beside the phone's frame. */
export function Panel() {
  return (
    useWindowDimensions().width > 500 && (
      <>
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
