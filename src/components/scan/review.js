import {observer} from 'mobx-react';
import {useRef} from 'react';
import {useStore} from '../../stores/context';
import ScrollingColumn from '../layout/scrolling_column';
import Label from '../text/label';
import PageText from './page_text';

export default observer(function Review() {
  const {scan} = useStore();
  const column = useRef(null);
  const hasScrolled = useRef(false);

  function scrollOnce({nativeEvent: {layout}}) {
    if (!hasScrolled.current) {
      hasScrolled.current = true;
      column.current.scrollTo({y: layout.y, animated: false});
    }
  }

  return (
    <ScrollingColumn ref={column}>
      <Label type="detail" color="quiet">
        Check the text, above all names and numbers. Tap it to correct it.
      </Label>
      {scan.pages.map((page, index) => (
        <PageText
          key={page.id}
          page={page}
          number={index + 1}
          onLayout={index > 0 && page === scan.latest ? scrollOnce : undefined}
        />
      ))}
    </ScrollingColumn>
  );
});
