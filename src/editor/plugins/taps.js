import {Plugin} from 'prosemirror-state';

/** Tells the app of a tap on a chip, on locked text, or on a link that cannot take the caret. */
export const taps = session =>
  new Plugin({
    props: {
      handleDOMEvents: {
        click(view, {target}) {
          const chip = target.closest('.chip')?.dataset;
          const locked = target.closest('.locked');
          const link = target.closest('.link')?.dataset;
          const reason =
            chip?.kind ??
            (locked &&
              view.state.doc.resolve(view.posAtDOM(locked, 0)).parent.attrs
                .lock);
          if (chip?.note) {
            session.emit('noteTapped', {kind: chip.kind, id: chip.note});
          } else if (reason) {
            session.emit('locked', {reason, link});
          } else if (link && !view.editable) {
            session.emit('linkTapped', link);
          }
        },
      },
    },
  });
