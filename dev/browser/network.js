let isSwitchedOff = false;

export function watchConnection(listener) {
  const tell = () => listener(navigator.onLine && !isSwitchedOff);
  window.addEventListener('online', tell);
  window.addEventListener('offline', tell);
  tell();
}

function flip({target}) {
  isSwitchedOff = target.checked;
  window.dispatchEvent(new Event(isSwitchedOff ? 'offline' : 'online'));
}

export const OfflineSwitch = () => (
  <>
    <h2>Connection</h2>
    <label>
      <input
        type="checkbox"
        role="switch"
        defaultChecked={isSwitchedOff}
        onChange={flip}
      />{' '}
      Offline
    </label>
  </>
);
