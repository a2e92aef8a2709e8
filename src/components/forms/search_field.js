import {TextInput, View} from 'react-native';
import {TEXT_VARIANTS, TOUCH_TARGET_SIZE} from '../../utils/theme';
import {createStyleHook, useColors} from '../hooks/use_theme';
import {Icon} from '../icons/icon';
import {LITERAL_INPUT_PROPS} from './text_field';

/** An uncontrolled, focused query field. `children` follow the text. */
export function SearchField({label, children, ...inputProps}) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.field}>
      <Icon name="search" size={18} color="secondaryText" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        autoFocus
        returnKeyType="search"
        style={styles.input}
        {...LITERAL_INPUT_PROPS}
        {...inputProps}
      />
      {children}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: 10,
    backgroundColor: colors.surface,
  },
  input: {
    ...TEXT_VARIANTS.body,
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    padding: 0,
    color: colors.text,
  },
}));
