import groupBy from 'lodash-es/groupBy';
import {BRIEF_SECTIONS} from '../../stores/enums/brief_sections';
import TitledGroup from '../layout/titled_group';
import Label from '../text/label';
import CitationLink from './citation_link';

export default function BriefAnswer({exchange}) {
  const items = groupBy(exchange.citations, 'section');
  return Object.entries(BRIEF_SECTIONS).map(([section, title]) => (
    <TitledGroup key={section} title={title}>
      {items[section]?.map((item, index) => (
        <CitationLink key={index} citation={item} />
      )) ?? (
        <Label type="detail" color="quiet">
          None found.
        </Label>
      )}
    </TitledGroup>
  ));
}
