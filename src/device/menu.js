import {MenuView} from '@react-native-menu/menu';
import {Platform, useColorScheme, View} from 'react-native';

const toAction = ({title, destructive = false}) => ({
  id: title,
  title,
  attributes: {destructive},
});

// Only iOS draws a rule between sections.
const toActions = Platform.select({
  ios: sections =>
    sections.map(items => ({
      title: '',
      displayInline: true,
      subactions: items.map(toAction),
    })),
  default: sections => sections.flat().map(toAction),
});

/**
 * The system's menu, of `sections` of `{title, onPress, destructive}`. With a `label` it
 * is a button; without one it opens on a long press.
 */
export function Menu({label, sections, children}) {
  const choose = ({nativeEvent}) =>
    sections
      .flat()
      .find(item => item.title === nativeEvent.event)
      .onPress();
  return (
    <MenuView
      actions={toActions(sections)}
      onPressAction={choose}
      shouldOpenOnLongPress={!label}
      themeVariant={useColorScheme() ?? 'light'}>
      {label ? (
        <View accessible role="button" aria-label={label}>
          {children}
        </View>
      ) : (
        children
      )}
    </MenuView>
  );
}
