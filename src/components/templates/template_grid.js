import groupBy from 'lodash-es/groupBy';
import {TEMPLATES} from '../../stores/templates/catalogue';
import {SPACE} from '../../theme';
import Grid from '../layout/grid';
import TitledGroup from '../layout/titled_group';
import {useRoom} from '../layout/use_room';
import TemplateTile from './template_tile';

const CATEGORIES = Object.entries(groupBy(TEMPLATES, 'category'));
const NARROWEST_TILE = 125;

export default function TemplateGrid() {
  const room = useRoom();
  const columns = [4, 2].find(count => count * NARROWEST_TILE < room) ?? 1;
  return CATEGORIES.map(([category, templates]) => (
    <TitledGroup major key={category} title={category}>
      <Grid fixed columns={columns} gap={SPACE.medium}>
        {templates.map(template => (
          <TemplateTile key={template.id} template={template} />
        ))}
      </Grid>
    </TitledGroup>
  ));
}
