import {isSafeUrl} from '../utils/addresses';
import {store} from './store';

/** A link opens outside the app only after the user has seen where it leads. */
export default store('Links').actions(self => ({
  load() {
    self.root.page.on('linkTapped', self.follow);
  },

  /** The text and address at the caret, for the link form. */
  draft: () => self.root.page.call('linkDraft'),

  /** Follows a link of the document's: to an address, or to a bookmark. */
  follow: ({href, anchor}) =>
    href ? self.open(href) : self.root.page.tell('showBookmark', anchor),

  async open(url) {
    const {banner, dialogs} = self.root;
    if (!isSafeUrl(url)) {
      banner.show({
        tone: 'warning',
        title: 'This link can’t be opened',
        message: 'Deckle opens only web, email and phone links.',
      });
      return;
    }
    const isWanted = await dialogs.confirm({
      title: 'Open this link?',
      message: url,
      verb: 'Open',
      kind: 'primary',
    });
    if (isWanted) {
      await self.env.device.openUrl(url).catch(() =>
        banner.show({
          tone: 'error',
          message: 'No app on this device opens that link.',
        }),
      );
    }
  },
}));
