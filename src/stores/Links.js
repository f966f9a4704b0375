import {store} from './store';

const SAFE_SCHEME = /^(https?:\/\/|mailto:|tel:)/i;

/** A link opens outside the app only after the user has seen where it leads. */
export default store('Links').actions(self => ({
  async open(url) {
    const {banner, dialogs} = self.root;
    if (!SAFE_SCHEME.test(url)) {
      banner.show({
        tone: 'warning',
        title: 'This link can’t be opened',
        message: 'Deckle opens only web, email and phone links.',
      });
      return;
    }
    const isWanted = await dialogs.ask({
      title: 'Open this link?',
      message: url,
      choices: [
        {label: 'Open', value: true, kind: 'primary'},
        {label: 'Cancel', kind: 'plain'},
      ],
    });
    if (isWanted) {
      await self.env.device
        .openUrl(url)
        .catch(() =>
          banner.show({
            tone: 'error',
            message: 'No app on this device opens that link.',
          }),
        );
    }
  },
}));
