import {store} from './store';

export default store('Pictures').actions(self => ({
  async insertFromLibrary() {
    const {banner, editor, page} = self.root;
    const {current: document} = editor;
    try {
      const photo = await self.env.device.pickPhoto();
      // Another file may have been shared in while the library was open.
      if (photo && editor.current === document) {
        await editor.workOn(() => page.call('insertPhoto', photo));
      }
    } catch (error) {
      banner.showFailure('Couldn’t insert the picture', error);
    }
  },
}));
