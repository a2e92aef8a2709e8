import {useRef} from 'react';
import {Platform, View} from 'react-native';
import {MenuView} from '@react-native-menu/menu';

/** Opens a native menu of `items`: `[{label, onPress, isChecked, isDestructive}]`. */
export function MenuButton({label, menuTitle = '', items, style, children}) {
  const menuRef = useRef(null);
  const actions = items.map((item, index) => ({
    id: String(index),
    title: item.label,
    attributes: {destructive: item.isDestructive === true},
    ...(item.isChecked && {state: 'on'}),
  }));
  // TalkBack activates a view without the touch that the menu waits for.
  const talkBackProps = Platform.OS === 'android' && {
    accessibilityActions: [{name: 'activate'}],
    onAccessibilityAction: () => menuRef.current.show(),
  };
  return (
    <MenuView
      ref={menuRef}
      title={menuTitle}
      actions={actions}
      onPressAction={({nativeEvent}) => items[nativeEvent.event].onPress()}>
      <View
        accessible
        role="button"
        aria-label={label}
        style={style}
        {...talkBackProps}>
        {children}
      </View>
    </MenuView>
  );
}
