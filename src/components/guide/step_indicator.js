import {View} from 'react-native';
import {t} from '../../locales';
import {createStyleHook} from '../hooks/use_theme';

export function StepIndicator({stepIndex, stepCount}) {
  const styles = useStyles();
  return (
    <View
      accessible
      aria-label={t('guide.step', {position: stepIndex + 1, stepCount})}
      style={styles.row}>
      {Array.from({length: stepCount}, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index <= stepIndex && styles.reached]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  row: {flexDirection: 'row', alignSelf: 'center', gap: 6, marginVertical: 16},
  segment: {
    width: 36,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  reached: {backgroundColor: colors.accent},
}));
