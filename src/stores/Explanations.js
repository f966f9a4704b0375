import {reaction} from 'mobx';
import {CAUTIONS, LOCKS} from './messages/explanations';
import {store} from './store';

/** Says why a part of the document is locked, and what its author asked of editors. */
export default store('Explanations').actions(self => ({
  load() {
    const {editor, page} = self.root;
    page.on('locked', self.explainLock);
    reaction(
      () => editor.current,
      document => document && self.caution(editor.status.cautions),
    );
  },

  explainLock({reason, link}) {
    const {banner, links} = self.root;
    const follow = link && {
      label: link.href ? 'Open link' : 'Go there',
      onPress() {
        banner.dismiss();
        links.follow(link);
      },
    };
    banner.show({
      ...LOCKS[reason],
      icon: 'lock',
      actions: follow && [follow],
      isPassing: true,
    });
  },

  caution(cautions = []) {
    if (cautions.length > 0) {
      self.root.banner.show({
        tone: 'warning',
        message: cautions.map(name => CAUTIONS[name]).join(' '),
      });
    }
  },
}));
