import {useState} from 'react';
import {TextInput} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {t} from '../../locales';
import {SCREEN_MARGIN, TEXT_VARIANTS} from '../../utils/theme';
import {useStore} from '../hooks/use_store';
import {createStyleHook, useColors} from '../hooks/use_theme';

/** Uncontrolled and not an observer, so that typing renders nothing. */
export function DraftInput() {
  const {draft} = useStore();
  const navigation = useNavigation();
  const styles = useStyles();
  const colors = useColors();
  const [initialText] = useState(draft.text);
  return (
    <TextInput
      autoFocus
      multiline
      aria-label={t('notes.textField')}
      placeholder={t('notes.placeholder')}
      placeholderTextColor={colors.secondaryText}
      defaultValue={initialText}
      // The closing keyboard can report a change after the note is saved.
      onChangeText={text => navigation.isFocused() && draft.setText(text)}
      style={styles.input}
    />
  );
}

const useStyles = createStyleHook(colors => ({
  input: {
    ...TEXT_VARIANTS.body,
    flex: 1,
    padding: SCREEN_MARGIN,
    paddingTop: SCREEN_MARGIN,
    textAlignVertical: 'top',
    color: colors.text,
    backgroundColor: colors.surface,
  },
}));
