import {View} from 'react-native';
import Animated, {useAnimatedRef} from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import {t} from '../../locales';
import {RecordCell} from '../cells/record_cell';
import {useHeaderAction} from '../header/use_header_action';
import {MessageView} from '../layout/message_view';
import {Screen} from '../layout/screen';
import {useColumnStyle} from '../layout/scroll_column';
import {Section} from '../layout/section';
import {Separator} from '../layout/separator';

/**
 * A screen that lists records. Each of `rows` is plain data:
 * `{id, title, subtitle, icon, glyph, onPress, onDelete, isOn, onToggle, menuItems}`.
 * `emptyState` is `{icon, title, message}`, and `children` follow the list.
 */
export function RecordList({
  rows,
  onMove,
  addLabel,
  onAdd,
  emptyState,
  hint,
  children,
}) {
  const scrollViewRef = useAnimatedRef();
  const columnStyle = useColumnStyle();
  useHeaderAction({icon: 'add', label: addLabel, onPress: onAdd});

  function renderRow({item: row, index}) {
    const moveActions = [
      {label: t('common.moveUp'), toIndex: index - 1},
      {label: t('common.moveDown'), toIndex: index + 1},
    ]
      .filter(({toIndex}) => toIndex >= 0 && toIndex < rows.length)
      .map(({label, toIndex}) => ({
        label,
        onPress: () => onMove(row.id, toIndex),
      }));
    return (
      <View>
        <RecordCell row={row} moveActions={moveActions} />
        {index < rows.length - 1 ? <Separator /> : null}
      </View>
    );
  }

  if (rows.length === 0) {
    return (
      <Screen>
        <MessageView {...emptyState} actionLabel={addLabel} onAction={onAdd} />
      </Screen>
    );
  }
  return (
    <Screen>
      <Animated.ScrollView
        ref={scrollViewRef}
        contentContainerStyle={columnStyle}>
        <Section hint={hint}>
          <Sortable.Grid
            data={rows}
            renderItem={renderRow}
            onDragEnd={({key, toIndex}) => onMove(key, toIndex)}
            scrollableRef={scrollViewRef}
            customHandle
            dragActivationDelay={0}
            activeItemScale={1}
            // On Android a translucent row would show its Delete button.
            inactiveItemOpacity={1}
            overDrag="vertical"
          />
        </Section>
        {children}
      </Animated.ScrollView>
    </Screen>
  );
}
