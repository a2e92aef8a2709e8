import {Platform, Text} from 'react-native';
import {TEXT_VARIANTS} from '../../utils/theme';
import {useColors} from '../hooks/use_theme';

export const CODE_TEXT_STYLE = {
  fontFamily: Platform.select({ios: 'Menlo', android: 'monospace'}),
  fontSize: 13,
};

const VARIANTS = {...TEXT_VARIANTS, code: CODE_TEXT_STYLE};

/** `color` names a palette token. */
export function AppText({variant = 'body', color = 'text', style, ...props}) {
  const colors = useColors();
  return (
    <Text
      style={[VARIANTS[variant], {color: colors[color]}, style]}
      {...props}
    />
  );
}
