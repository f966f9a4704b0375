import Label from '../text/label';
import CitationLink from './citation_link';

export default function AskAnswer({exchange}) {
  return (
    <>
      <Label selectable>{exchange.answer.answer}</Label>
      {exchange.citations.map((citation, index) => (
        <CitationLink key={index} citation={citation} />
      ))}
    </>
  );
}
