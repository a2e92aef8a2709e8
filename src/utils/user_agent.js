// Complete browser strings that match each platform's engine: Google refuses
// sign-in from a user agent that it recognizes as a web view.
const SAFARI = 'AppleWebKit/605.1.15 (KHTML, like Gecko) Version/26.0';
const CHROME = 'AppleWebKit/537.36 (KHTML, like Gecko) Chrome/156.0.0.0';

const USER_AGENTS = {
  desktop: {
    ios: `Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) ${SAFARI} Safari/605.1.15`,
    android: `Mozilla/5.0 (X11; Linux x86_64) ${CHROME} Safari/537.36`,
  },
  phone: {
    ios: `Mozilla/5.0 (iPhone; CPU iPhone OS 18_6 like Mac OS X) ${SAFARI} Mobile/15E148 Safari/604.1`,
    android: `Mozilla/5.0 (Linux; Android 10; K) ${CHROME} Mobile Safari/537.36`,
  },
};

export const USER_AGENT_NAMES = Object.keys(USER_AGENTS);

export function getUserAgent(name, platform) {
  return USER_AGENTS[name][platform];
}
