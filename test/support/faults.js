import mapValues from 'lodash-es/mapValues';

const never = () => new Promise(() => {});

/**
 * Lists a device's calls, and breaks chosen ones. A call is chosen by a name such as
 * 'files.copy', which means the next one, or by the index that it will have in `calls`.
 */
export class Faults {
  calls = [];
  planned = new Map();
  isDead = false;

  /** Runs `instead(real, ...args)` in place of one call. */
  replace(call, instead) {
    this.planned.set(call, instead);
  }

  fail(call, error = new Error('No space left on device')) {
    this.replace(call, () => Promise.reject(error));
  }

  /** Ends the app, now or at a call: from then on no call acts or answers. Resolves then. */
  kill(call) {
    this.isDead = call === undefined;
    return this.isDead
      ? Promise.resolve()
      : new Promise(resolve =>
          this.replace(call, () => resolve(this.kill()) ?? never()),
        );
  }

  /** Makes every function of `calls` async, and open to faults. */
  watch(group, calls) {
    const watched =
      (real, name) =>
      async (...args) => {
        if (this.isDead) {
          return never();
        }
        const index = this.calls.push(`${group}.${name}`) - 1;
        const call = this.planned.has(index) ? index : this.calls[index];
        const instead = this.planned.get(call);
        this.planned.delete(call);
        return instead ? instead(real, ...args) : real(...args);
      };
    return mapValues(calls, (value, name) =>
      typeof value === 'function' ? watched(value, name) : value,
    );
  }
}
