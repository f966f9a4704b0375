import groupBy from 'lodash-es/groupBy';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {TEMPLATES} from '../../stores/templates/catalogue';
import {COLUMN, SPACE} from '../../theme';
import Label from '../text/label';
import TemplateTile from './template_tile';

const CATEGORIES = Object.entries(groupBy(TEMPLATES, 'category'));
const GUTTER = SPACE.medium / 2;

export default function TemplateGrid() {
  const isWide = useWindowDimensions().width >= COLUMN.maxWidth;
  return CATEGORIES.map(([category, templates]) => (
    <View key={category} style={styles.category}>
      <Label type="heading" role="heading">
        {category}
      </Label>
      <View style={styles.tiles}>
        {templates.map(template => (
          <TemplateTile
            key={template.id}
            template={template}
            style={[styles.half, isWide && styles.quarter]}
          />
        ))}
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  category: {gap: SPACE.medium, marginBottom: SPACE.small},
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACE.large,
    marginHorizontal: -GUTTER,
  },
  half: {width: '50%', paddingHorizontal: GUTTER},
  quarter: {width: '25%'},
});
