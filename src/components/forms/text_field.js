import {TextInput} from 'react-native';
import {SCREEN_MARGIN, TEXT_VARIANTS} from '../../utils/theme';
import {createStyleHook, useColors} from '../hooks/use_theme';
import {Section} from '../layout/section';
import {CODE_TEXT_STYLE} from '../text/app_text';

export const LITERAL_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
};

/** A labelled input with its error below. `isCode` is for JavaScript source. */
export function TextField({label, hint, error, isCode, ...inputProps}) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Section title={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondaryText}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isCode && CODE_TEXT_STYLE,
        ]}
        {...(isCode && LITERAL_INPUT_PROPS)}
        {...inputProps}
      />
    </Section>
  );
}

const useStyles = createStyleHook(colors => ({
  input: {
    ...TEXT_VARIANTS.body,
    minHeight: 50,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 12,
    paddingBottom: 12,
    color: colors.text,
  },
  // The maximum keeps a long text's error message within reach.
  multiline: {minHeight: 150, maxHeight: 300, textAlignVertical: 'top'},
}));
