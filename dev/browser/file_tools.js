import {deleteOwnFiles, shareIn} from './documents';
import {SAMPLES} from './samples';

const share = async name => shareIn(new File([await SAMPLES[name]()], name));

/** The dev panel's stand-ins for what other apps and the system do. */
export const FileTools = () => (
  <>
    <h2>Share in</h2>
    <ul>
      {Object.keys(SAMPLES).map(name => (
        <li key={name}>
          <button onClick={() => share(name)}>{name}</button>
        </li>
      ))}
    </ul>
    <p>Or drop any file on the page.</p>
    <h2>Mishaps</h2>
    <ul>
      <li>
        <button onClick={() => dispatchEvent(new Event('terminate-page'))}>
          End the editor’s process
        </button>
      </li>
      <li>
        <button onClick={deleteOwnFiles}>Delete the picked files</button>
      </li>
    </ul>
  </>
);
