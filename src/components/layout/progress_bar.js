import {View} from 'react-native';
import {createStyleHook} from '../hooks/use_theme';

const MIN_VISIBLE_PERCENT = 4;

export function ProgressBar({label, progress}) {
  const percent = Math.round(progress * 100);
  const width = `${Math.max(MIN_VISIBLE_PERCENT, percent)}%`;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[useStyles().bar, {width}]}
    />
  );
}

const useStyles = createStyleHook(colors => ({
  bar: {height: 3, backgroundColor: colors.accent},
}));
