import Card from '../layout/card';
import Label from '../text/label';

export default function NoteCard({title, text, children}) {
  return (
    <Card>
      <Label type="strong">{title}</Label>
      <Label type="detail" color="quiet">
        {text}
      </Label>
      {children}
    </Card>
  );
}
