import {child, isOn, isTrue} from '../xml/query';

/** What the author asked of editors in Word, which the user should know before editing. */
export function cautionsOf({settings}) {
  const isEnforced = isTrue(
    child(settings, 'w:documentProtection')?.attrs['w:enforcement'],
  );
  return [
    (isEnforced || child(settings, 'w:writeProtection')) && 'protected',
    isOn(child(settings, 'w:trackRevisions')) && 'tracking',
  ].filter(Boolean);
}
