import {store} from './store';

export default store('Pictures').actions(self => ({
  async insertFromLibrary() {
    const {banner, page} = self.root;
    try {
      const photo = await self.env.device.pickPhoto();
      if (photo) {
        await page.call('insertPhoto', photo);
      }
    } catch (error) {
      banner.showFailure('Couldn’t insert the picture', error);
    }
  },
}));
