import {createRef, useState} from 'react';

const ROOM_FOR_LABEL = 96;

function createInputs() {
  const scrollRef = createRef();
  const mounted = new Map();
  // A long form is drawn gradually, so an input can be asked for before it is there.
  let awaited = null;

  function reveal({id}) {
    const [input, scroll] = [mounted.get(id), scrollRef.current];
    awaited = input ? null : id;
    input?.focus();
    input?.measureLayout(scroll.getInnerViewRef(), (x, y) =>
      scroll.scrollTo({y: Math.max(0, y - ROOM_FOR_LABEL), animated: false}),
    );
  }

  const refFor = id => input => {
    mounted.set(id, input);
    if (input && id === awaited) {
      reveal({id});
    }
  };

  return {scrollRef, refFor, reveal};
}

/** Keeps track of the inputs in a scrolling form, so that one can be brought into view. */
export const useInputs = () => useState(createInputs)[0];
