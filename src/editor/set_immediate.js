/*
 * JSZip calls setImmediate between every 16 KB, and its own stand-in for that takes a whole
 * task each time. This one yields only as often as it takes for typing to keep up.
 */
const SLICE_MS = 25;

const waiting = [];
const channel = new MessageChannel();
let sliceEnd = 0;

channel.port1.onmessage = () => {
  sliceEnd = Date.now() + SLICE_MS;
  waiting.shift()();
};

window.setImmediate = work => {
  if (Date.now() < sliceEnd) {
    Promise.resolve().then(work);
  } else {
    waiting.push(work);
    channel.port2.postMessage(null);
  }
};
