import {createRef, useState} from 'react';

const ROOM_FOR_LABEL = 96;

function createInputs() {
  const scrollRef = createRef();
  const mounted = new Map();
  return {
    scrollRef,

    refFor: id => input => {
      mounted.set(id, input);
    },

    reveal({id}) {
      const [input, scroll] = [mounted.get(id), scrollRef.current];
      input.focus();
      input.measureLayout(scroll.getInnerViewRef(), (x, y) =>
        scroll.scrollTo({y: Math.max(0, y - ROOM_FOR_LABEL), animated: false}),
      );
    },
  };
}

/** Keeps track of the inputs in a scrolling form, so that one can be brought into view. */
export const useInputs = () => useState(createInputs)[0];
