import groupBy from 'lodash-es/groupBy';
import {BRIEF_SECTIONS} from '../../stores/enums/brief_sections';
import {useGradually} from '../../utils/use_gradually';
import TitledGroup from '../layout/titled_group';
import Label from '../text/label';
import CitationLink from './citation_link';

export default function BriefAnswer({exchange}) {
  const items = groupBy(useGradually(exchange.citations), 'section');
  return Object.entries(BRIEF_SECTIONS).map(([section, title]) => (
    <TitledGroup key={section} title={title}>
      {items[section]?.map((item, index) => (
        <CitationLink key={index} citation={item} />
      ))}
      {exchange.answer[section].length === 0 && (
        <Label type="detail" color="quiet">
          None found.
        </Label>
      )}
    </TitledGroup>
  ));
}
