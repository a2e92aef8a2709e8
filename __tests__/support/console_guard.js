// Fails a test during which React, MobX or the app logs a warning or an error.
import {format} from 'node:util';

// react-native-sortables causes the first, and the lack of native views the second.
const EXPECTED_WARNINGS = [
  '[Reanimated] Dependencies should only be used on the web',
  '[Reanimated] animatedRef is not initialized',
];

const messages = [];

function recordMessage(...values) {
  const message = format(...values);
  if (!EXPECTED_WARNINGS.some(warning => message.startsWith(warning))) {
    messages.push(message);
  }
}

console.error = recordMessage;
console.warn = recordMessage;

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(
      `Unexpected console output: ${messages.splice(0).join('\n')}`,
    );
  }
});
