import {counted} from '../../utils/counted';
import Waiting from '../feedback/waiting';
import Card from '../layout/card';
import Figure from '../text/figure';
import Label from '../text/label';
import Sheet from './sheet';
import {usePageAnswer} from './use_page_answer';

const DETAILS = {
  characters: 'Characters',
  letters: 'Characters without spaces',
  paragraphs: 'Paragraphs',
};

export default function WordCountSheet() {
  const {answer: counts, error} = usePageAnswer('counts');
  return (
    <Sheet title="Word count">
      {counts ? (
        <Card>
          <Label type="title">{counted(counts.words, 'word')}</Label>
          {Object.entries(DETAILS).map(([key, label]) => (
            <Figure
              key={key}
              label={label}
              amount={counts[key].toLocaleString()}
            />
          ))}
        </Card>
      ) : (
        <Waiting error={error} />
      )}
    </Sheet>
  );
}
