import mitt from 'mitt';
import {when} from 'mobx';
import {createRpc} from '../utils/rpc';
import {store} from './store';

const CHUNK_BYTES = 3 * 256 * 1024;

const chunksOf = size =>
  Array.from({length: Math.ceil(size / CHUNK_BYTES)}, (_, index) => {
    const position = index * CHUNK_BYTES;
    return [position, Math.min(CHUNK_BYTES, size - position)];
  });

/** The app's end of the bridge to the editor page. */
export default store('Page')
  .volatile(() => ({events: mitt(), rpc: null, deliver: null, is_ready: false}))
  .actions(self => ({
    afterCreate() {
      self.on('ready', self.markReady);
    },

    connect(post) {
      const on = deliver => {
        self.deliver = deliver;
      };
      self.rpc = createRpc({emit: self.events.emit}, {post, on});
    },

    disconnect() {
      self.rpc?.$close();
      self.rpc = self.deliver = null;
      self.is_ready = false;
    },

    markReady() {
      self.is_ready = true;
    },

    receive: message => self.deliver?.(message),

    on: (event, listener) => self.events.on(event, listener),

    async call(name, ...args) {
      await when(() => self.is_ready);
      return self.rpc.$call(name, ...args);
    },

    /** A call whose answer nobody waits for. A page that is not there misses it. */
    tell(name, ...args) {
      if (self.is_ready) {
        self.rpc.$callEvent(name, ...args);
      }
    },

    /** Sends a private file to the page. Calls that need its bytes take the result. */
    async sendFile(path) {
      const {files} = self.env.device;
      const transfer = await self.call('beginTransfer', await files.size(path));
      for (const [position, length] of chunksOf(transfer.size)) {
        const chunk = await files.readChunk(path, position, length);
        await self.call('writeChunk', transfer, position, chunk);
      }
      return transfer;
    },

    /** Writes a transfer that a call gave to a private file. */
    async receiveFile(transfer, path) {
      const {files} = self.env.device;
      try {
        await files.writeText(path, '');
        for (const range of chunksOf(transfer.size)) {
          await files.appendChunk(
            path,
            await self.call('readChunk', transfer, ...range),
          );
        }
      } finally {
        self.tell('endTransfer', transfer);
      }
    },
  }));
