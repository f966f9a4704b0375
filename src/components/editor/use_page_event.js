import {useEffect} from 'react';
import {useStore} from '../../stores/context';

export function usePageEvent(event, listener) {
  const {events} = useStore().page;
  useEffect(() => {
    events.on(event, listener);
    return () => events.off(event, listener);
  }, [event, events, listener]);
}
