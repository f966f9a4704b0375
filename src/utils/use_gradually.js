import {startTransition, useEffect, useState} from 'react';

/** A list that grows to its whole length over a few renders, so that none of them holds up a tap. */
export function useGradually(items, step = 20) {
  const [count, setCount] = useState(step);
  const {length} = items;
  useEffect(() => {
    if (count < length) {
      startTransition(() => setCount(count + step));
    }
  }, [count, length, step]);
  return items.slice(0, count);
}
