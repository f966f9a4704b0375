import {useImperativeHandle, useLayoutEffect, useRef, useState} from 'react';
import pageJsonUrl from '../../generated/editor_page.json?url';

// What the phone's WebView provides. It comes before the page's policy, which would bar it.
const HOST_SCRIPT =
  '<script>ReactNativeWebView = {postMessage: message => parent.postMessage(message, "*")}</script>';

async function fetchPage() {
  const {html} = await (await fetch(pageJsonUrl)).json();
  return new Blob([html.replace('<head>', `<head>${HOST_SCRIPT}`)], {
    type: 'text/html',
  });
}

// A phone has the page from its install. As a Blob it is there offline, and out of the heap.
const pageUrl = fetchPage().then(URL.createObjectURL);

const FRAME_STYLE = {flex: 1, minHeight: 0, width: '100%', border: 0};

// On a phone, a tap on a button does not take the focus from the WebView.
document.addEventListener('mousedown', event => {
  if (event.target.closest('#phone button')) {
    event.preventDefault();
  }
});

/** On a phone the app's gestures see touches on the WebView. A frame keeps them to itself. */
function forwardTouches({target: frame}) {
  const forward = ({
    type,
    pointerType,
    pointerId,
    isPrimary,
    buttons,
    clientX,
    clientY,
  }) => {
    if (pointerType === 'touch') {
      const {left, top} = frame.getBoundingClientRect();
      const touch = {
        pointerType,
        pointerId,
        isPrimary,
        buttons,
        clientX: clientX + left,
        clientY: clientY + top,
      };
      frame.dispatchEvent(new PointerEvent(type, {...touch, bubbles: true}));
    }
  };
  // The touches stay the frame's own, so there is nothing to capture.
  frame.setPointerCapture = frame.releasePointerCapture = () => {};
  for (const type of [
    'pointerdown',
    'pointermove',
    'pointerup',
    'pointercancel',
  ]) {
    frame.contentWindow.addEventListener(type, forward);
  }
}

export function PageView({ref, onMessage, onTerminate}) {
  const frame = useRef(null);
  const [src, setSrc] = useState();
  useLayoutEffect(() => {
    pageUrl.then(setSrc);
  }, []);

  useImperativeHandle(ref, () => ({
    // A browser lets keys overtake posted messages, so text typed right after Bold would miss it.
    postMessage: data =>
      queueMicrotask(() =>
        frame.current?.contentWindow.dispatchEvent(
          new MessageEvent('message', {data}),
        ),
      ),
    // A frame gets the focus whenever its page asks for it.
    requestFocus() {},
  }));
  useLayoutEffect(() => {
    const receive = ({source, data}) =>
      source === frame.current.contentWindow && onMessage(data);
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [onMessage]);
  useLayoutEffect(() => {
    window.addEventListener('terminate-page', onTerminate);
    return () => window.removeEventListener('terminate-page', onTerminate);
  }, [onTerminate]);

  return (
    <iframe
      ref={frame}
      title="Document"
      onLoad={forwardTouches}
      src={src}
      style={FRAME_STYLE}
    />
  );
}
