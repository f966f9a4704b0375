import {StyleSheet} from 'react-native';
import {SPACE} from '../../theme';
import {describeMoment} from '../../utils/dates';
import Waiting from '../feedback/waiting';
import Card from '../layout/card';
import Row from '../layout/row';
import Label from '../text/label';
import Sheet from './sheet';
import {usePageAnswer} from './use_page_answer';

const TITLES = {footnote: 'Footnote', endnote: 'Endnote', comment: 'Comment'};

// Word writes the author's local time, though it marks it as UTC.
const localTime = date => new Date(date?.replace(/Z$/, ''));

export default function NoteSheet({payload}) {
  const {answer: thread, error} = usePageAnswer('readNote', payload);
  return (
    <Sheet title={TITLES[payload.kind]}>
      {thread?.map(({author, date, text}, index) => (
        <Card key={index} style={index > 0 && styles.reply}>
          {Boolean(author) && (
            <Row spread wrap>
              <Label type="label">{author}</Label>
              <Label type="caption" color="quiet">
                {!isNaN(localTime(date)) && describeMoment(localTime(date))}
              </Label>
            </Row>
          )}
          <Label selectable>{text}</Label>
        </Card>
      ))}
      {!thread?.length && <Waiting error={error ?? thread} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({reply: {marginLeft: SPACE.huge}});
