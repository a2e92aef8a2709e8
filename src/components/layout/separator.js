import {StyleSheet, View} from 'react-native';
import {SCREEN_MARGIN} from '../../utils/theme';
import {createStyleHook} from '../hooks/use_theme';

export function Separator() {
  return <View style={useStyles().separator} />;
}

const useStyles = createStyleHook(colors => ({
  separator: {
    height: StyleSheet.hairlineWidth,
    marginLeft: SCREEN_MARGIN,
    backgroundColor: colors.border,
  },
}));
