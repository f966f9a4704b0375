import {useEffect, useState} from 'react';
import {useStore} from '../../stores/context';

/** Asks the page once for what a sheet shows. Gives `{answer}` or `{error}` when it knows. */
export function usePageAnswer(call, options) {
  const {page} = useStore();
  const [outcome, setOutcome] = useState({});
  useEffect(() => {
    page.call(call, options).then(
      answer => setOutcome({answer}),
      error => setOutcome({error}),
    );
  }, [call, options, page]);
  return outcome;
}
