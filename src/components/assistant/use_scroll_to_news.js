import {useCallback, useLayoutEffect, useRef} from 'react';

/** Props for a ScrollView that goes to its top, or a chat's to its end, each time `news` changes. */
export function useScrollToNews(news, isChat) {
  const ref = useRef(null);
  const awaitsLayout = useRef(false);
  const scroll = useCallback(
    () =>
      isChat
        ? ref.current?.scrollToEnd({animated: false})
        : ref.current?.scrollTo({y: 0, animated: false}),
    [isChat],
  );

  useLayoutEffect(() => {
    awaitsLayout.current = isChat;
    scroll();
  }, [isChat, news, scroll]);

  function onContentSizeChange() {
    if (awaitsLayout.current) {
      awaitsLayout.current = false;
      scroll();
    }
  }

  return {ref, onContentSizeChange};
}
