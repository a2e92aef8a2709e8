import i18next from 'i18next';
import {findBestLanguageTag} from 'react-native-localize';
import {en} from './en';
import {ja} from './ja';

const resources = {en: {translation: en}, ja: {translation: ja}};

// Hermes has no Intl.PluralRules, so no message has a plural form.
i18next.init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // The text is never HTML.
  interpolation: {escapeValue: false},
});

export const t = i18next.t;

export function applyDeviceLanguage() {
  const match = findBestLanguageTag(Object.keys(resources));
  i18next.changeLanguage(match?.languageTag ?? 'en');
}

/** Returns the user's message for anything with an `AppError` code. */
export function describeError(error) {
  return t([`errors.${error?.code}`, 'errors.unexpected']);
}
