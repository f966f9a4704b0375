import {startTransition, useEffect, useState} from 'react';

const AT_A_TIME = 20;

/** A list that grows to its whole length over a few renders, so that none of them holds up a tap. */
export function useGradually(items) {
  const [count, setCount] = useState(AT_A_TIME);
  const {length} = items;
  useEffect(() => {
    if (count < length) {
      startTransition(() => setCount(count + AT_A_TIME));
    }
  }, [count, length]);
  return items.slice(0, count);
}
