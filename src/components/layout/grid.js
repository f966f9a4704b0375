import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../theme';

/** Children in even `columns`. Unless it is `fixed`, a cell widens for large text, and the rest wrap. */
export default function Grid({
  columns,
  gap = SPACE.small,
  fixed,
  children,
  ...props
}) {
  // A hair less than its share, or rounding could push a row's last cell to the next.
  const share = `${100 / columns - 0.01}%`;
  const cell = [
    {paddingHorizontal: gap / 2},
    fixed ? {width: share} : {minWidth: share, flexGrow: 1},
  ];
  return (
    <View
      style={[styles.grid, {rowGap: gap, marginHorizontal: -gap / 2}]}
      {...props}>
      {Children.map(children, child => (
        <View style={cell}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
});
