import {fromUint8Array, toUint8Array} from 'js-base64';

/** Bytes on their way across the bridge, which carries them as chunks of base64. */
export class Transfers {
  held = new Map();
  lastHandle = 0;

  /** Keeps bytes for the app to read or fill, and gives what it needs to ask for them. */
  hold(bytes) {
    this.held.set(++this.lastHandle, bytes);
    return {handle: this.lastHandle, size: bytes.length};
  }

  /** Gives the bytes up. */
  take({handle}) {
    const bytes = this.held.get(handle);
    this.held.delete(handle);
    return bytes;
  }

  write({handle}, position, base64) {
    this.held.get(handle).set(toUint8Array(base64), position);
  }

  read({handle}, position, length) {
    return fromUint8Array(
      this.held.get(handle).subarray(position, position + length),
    );
  }
}
