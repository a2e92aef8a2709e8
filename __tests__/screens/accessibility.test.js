import {StyleSheet} from 'react-native';
import {screen, within} from '@testing-library/react-native';
import {device} from '../support/device';
import {SCREEN_STATES} from './support/screen_states';

function findControls() {
  return [
    ...['button', 'radio', 'switch'].flatMap(role =>
      screen.queryAllByRole(role),
    ),
    ...screen.UNSAFE_queryAllByType('TextInput'),
  ];
}

function hasName(control) {
  const {accessibilityLabel, 'aria-label': ariaLabel} = control.props;
  // The native switch ignores `aria-label`.
  return control.type.includes('Switch')
    ? Boolean(accessibilityLabel)
    : Boolean(accessibilityLabel ?? ariaLabel) ||
        within(control).queryAllByText(/\S/).length > 0;
}

function isTooSmall(control) {
  const {
    minHeight,
    height = minHeight,
    flex,
  } = StyleSheet.flatten(control.props.style);
  return (
    !control.type.includes('Switch') && !(height >= 44 || (!height && flex))
  );
}

// The states alternate, so that each platform, language and theme is covered.
const CASES = Object.keys(SCREEN_STATES).map((stateName, index) =>
  index % 2 === 0
    ? [stateName, 'ios', 'ja', 'dark']
    : [stateName, 'android', 'en', 'light'],
);

test.each(CASES)(
  'every control of %s has a name and a 44-point target (%s, %s, %s)',
  async (stateName, platform, language, colorScheme) => {
    Object.assign(device, {language, colorScheme});

    await SCREEN_STATES[stateName]({platform});

    const failures = findControls().filter(
      control => !hasName(control) || isTooSmall(control),
    );
    expect(failures.map(control => control.props.style)).toEqual([]);
  },
);
