import {StyleSheet, Switch} from 'react-native';
import {useColors} from '../hooks/use_theme';

export function LabeledSwitch({label, isOn, onChange}) {
  const colors = useColors();
  return (
    <Switch
      accessibilityLabel={label}
      value={isOn}
      onValueChange={onChange}
      trackColor={{true: colors.accent}}
      style={styles.centered}
    />
  );
}

const styles = StyleSheet.create({centered: {alignSelf: 'center'}});
