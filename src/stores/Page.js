import mitt from 'mitt';
import {when} from 'mobx';
import {eachChunk} from '../utils/chunks';
import {createRpc} from '../utils/rpc';
import {store} from './store';

/** The app's end of the bridge to the editor page. */
export default store('Page')
  .volatile(() => ({
    events: mitt(),
    rpc: null,
    deliver: null,
    is_ready: false,
    restarts: 0,
  }))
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
      self.rpc?.$close(
        new Error(
          'The system stopped the editor, most likely for lack of memory. Close other apps and try again.',
        ),
      );
      self.rpc = self.deliver = null;
      self.is_ready = false;
    },

    /** Asks for a new page, after the system has ended the old one's process. */
    restart() {
      self.disconnect();
      self.restarts++;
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
      try {
        await eachChunk(transfer.size, async (position, length) => {
          const chunk = await files.readChunk(path, position, length);
          await self.call('writeChunk', transfer, position, chunk);
        });
        return transfer;
      } catch (error) {
        self.tell('endTransfer', transfer);
        throw error;
      }
    },

    /** Writes a transfer that a call gave to a private file. */
    async receiveFile(transfer, path) {
      const {files} = self.env.device;
      try {
        await files.writeText(path, '');
        await eachChunk(
          transfer.size,
          (...range) => self.call('readChunk', transfer, ...range),
          chunk => files.appendChunk(path, chunk),
        );
        if ((await files.size(path)) !== transfer.size) {
          throw new Error('The file could not be written in full.');
        }
      } finally {
        self.tell('endTransfer', transfer);
      }
    },
  }));
