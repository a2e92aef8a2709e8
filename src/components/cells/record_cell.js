import {View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Sortable from 'react-native-sortables';
import {t} from '../../locales';
import {TOUCH_TARGET_SIZE} from '../../utils/theme';
import {MenuButton} from '../buttons/menu_button';
import {Touchable} from '../buttons/touchable';
import {LabeledSwitch} from '../forms/labeled_switch';
import {createStyleHook} from '../hooks/use_theme';
import {Icon} from '../icons/icon';
import {AppText} from '../text/app_text';
import {Cell} from './cell';

/**
 * A row that can be dragged, and swiped if it has `onDelete`. Screen readers get
 * each gesture as an action. `row` is described in `RecordList`.
 */
export function RecordCell({row, moveActions}) {
  const styles = useStyles();
  const {title, subtitle, icon, glyph, onPress, onDelete, menuItems = []} = row;
  const deleteActions = onDelete
    ? [{label: t('common.delete'), isDestructive: true, onPress: onDelete}]
    : [];
  const actions = [...moveActions, ...menuItems, ...deleteActions];

  function renderDeleteButton() {
    return (
      <Touchable
        aria-label={t('common.deleteItem', {title})}
        onPress={onDelete}
        style={styles.deleteButton}>
        <AppText variant="headline" color="surface">
          {t('common.delete')}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Swipeable
      enabled={Boolean(onDelete)}
      overshootRight={false}
      renderRightActions={onDelete && renderDeleteButton}
      childrenContainerStyle={styles.row}>
      <Cell
        accessible
        title={title}
        subtitle={subtitle}
        icon={icon}
        glyph={glyph}
        onPress={onPress}
        accessibilityActions={actions.map(({label}) => ({name: label, label}))}
        onAccessibilityAction={({nativeEvent}) =>
          actions.find(({label}) => label === nativeEvent.actionName)?.onPress()
        }
        style={styles.mainCell}
      />
      {row.onToggle ? (
        <LabeledSwitch label={title} isOn={row.isOn} onChange={row.onToggle} />
      ) : null}
      {menuItems.length > 0 ? (
        <MenuButton
          label={t('common.moreActions', {title})}
          items={[...menuItems, ...deleteActions]}
          style={styles.accessory}>
          <Icon name="more" />
        </MenuButton>
      ) : null}
      <Sortable.Handle>
        <View style={styles.accessory}>
          <Icon name="dragHandle" size={20} color="secondaryText" />
        </View>
      </Sortable.Handle>
    </Swipeable>
  );
}

const useStyles = createStyleHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
    backgroundColor: colors.surface,
  },
  mainCell: {flex: 1, paddingRight: 8},
  accessory: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  deleteButton: {paddingHorizontal: 20, backgroundColor: colors.danger},
}));
