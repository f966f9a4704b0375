import {fromUint8Array, toUint8Array} from 'js-base64';

/** Bytes on their way across the bridge, which carries them as chunks of base64. */
export class Transfers {
  held = new Map();
  // So that a late chunk meant for an earlier page can't land in another file.
  lastHandle = Math.floor(Math.random() * 2 ** 48);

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
    const rest = this.held.get(handle).subarray(position);
    // Several times faster, in the engines that have it.
    if (rest.setFromBase64) {
      rest.setFromBase64(base64);
    } else {
      rest.set(toUint8Array(base64));
    }
  }

  read({handle}, position, length) {
    return fromUint8Array(
      this.held.get(handle).subarray(position, position + length),
    );
  }
}
