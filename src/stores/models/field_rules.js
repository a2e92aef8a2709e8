// A model declares the rules of its text fields once, as
// `{fieldName: {minLength, maxLength, keepsSpaces, findError}}`. Forms, stored
// records and imported backups are all checked against them.
import {types} from 'mobx-state-tree';
import {t} from '../../locales';
import {countCodePoints} from '../../utils/characters';
import {findTitleError} from '../../utils/page_title';
import {normalizeLineBreaks} from '../../utils/text';

/** Returns the user's message if `text` breaks `rule`, else undefined. */
export function findFieldError(text, {minLength = 1, maxLength, findError}) {
  const length = countCodePoints(text);
  if (minLength > 0 && text.trim() === '') {
    return t('validation.required');
  }
  if (length < minLength) {
    return t('validation.tooShort', {minLength});
  }
  if (length > maxLength) {
    return t('validation.tooLong', {maxLength, length});
  }
  return findError?.(text);
}

/** Returns `{fieldName: message}` for each field that breaks its rule. */
export function findFieldErrors(fields, rules) {
  return Object.fromEntries(
    Object.entries(rules)
      .map(([name, rule]) => [name, findFieldError(fields[name] ?? '', rule)])
      .filter(([, message]) => message),
  );
}

/** Returns the user's message if the wiki would not keep `title`, else null. */
export function describeTitleError(title) {
  const code = findTitleError(title);
  return code && t(`errors.${code}`);
}

export function hasErrors(errors) {
  return Object.keys(errors).length > 0;
}

export function normalizeFields(fields, rules) {
  const normalizedFields = {...fields};
  for (const [name, {keepsSpaces}] of Object.entries(rules)) {
    const text = normalizeLineBreaks(fields[name]);
    normalizedFields[name] = keepsSpaces ? text : text.trim();
  }
  return normalizedFields;
}

/** Returns `Model` restricted to snapshots that follow `rules` or are exempt. */
export function applyFieldRules(Model, rules, isExempt = () => false) {
  return types.refinement(
    Model,
    snapshot =>
      isExempt(snapshot) || !hasErrors(findFieldErrors(snapshot, rules)),
  );
}
