export const transferCalls = ({transfers}) => ({
  beginTransfer: size => transfers.hold(new Uint8Array(size)),
  writeChunk: (...chunk) => transfers.write(...chunk),
  readChunk: (...range) => transfers.read(...range),
  endTransfer(transfer) {
    transfers.take(transfer);
  },
});
