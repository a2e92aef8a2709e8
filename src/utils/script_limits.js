// What a user script may produce. The Worker applies these rules so that an
// invalid call throws at its call site. React Native applies them again,
// because a script can tamper with its Worker. Lengths are in UTF-16 units.
import {truncateText} from './characters';
import {findTitleError, MAX_TITLE_LENGTH} from './page_title';
import {MAX_INSERT_LENGTH} from './text';

export const SCRIPT_TIMEOUT_MS = 3000;
// Covers the time that the user takes to answer the OS's paste prompt.
export const CLIPBOARD_TIMEOUT_MS = 30000;
export const MAX_SCRIPT_LENGTH = 20000;
export const MAX_EFFECT_COUNT = 100;
// Android sends clipboard text through a 1 MB Binder buffer.
export const MAX_CLIPBOARD_LENGTH = 200000;
export const MAX_TOAST_LENGTH = 1000;
export const MAX_VALUE_LENGTH = 1000;
export const MAX_ERROR_LENGTH = 300;
const MAX_QUOTED_ARGUMENT_LENGTH = 60;

// Each limit applies to the total text of its effect types in one run.
const TEXT_LIMITS = [
  {types: ['insert', 'replaceCurrentLine'], maxLength: MAX_INSERT_LENGTH},
  {types: ['writeClipboard'], maxLength: MAX_CLIPBOARD_LENGTH},
  {types: ['showToast'], maxLength: MAX_TOAST_LENGTH},
];

const TITLE_REQUIREMENTS = {
  titleBlank: 'must not be blank',
  titleTooLong: `must have at most ${MAX_TITLE_LENGTH} characters`,
  titleBrackets: 'must not contain square brackets',
  titleLineBreak: 'must not contain a tab or a line break',
  titleUrl: 'must not contain a URL',
  titleIcon: 'must not end with ".icon"',
  titleReserved: 'must not be a reserved name',
};

function inspectValue(value) {
  try {
    const isData =
      typeof value === 'string' ||
      Array.isArray(value) ||
      Object.prototype.toString.call(value) === '[object Object]';
    return String(isData ? JSON.stringify(value) : value);
  } catch {
    // JSON has no form for a cycle or a BigInt.
    return Object.prototype.toString.call(value);
  }
}

function convertToText(value) {
  return typeof value === 'string' ? value : inspectValue(value);
}

/** Returns a script's return value as bounded text, or null if there is none. */
export function formatScriptValue(value) {
  return value === undefined || value === null
    ? null
    : truncateText(convertToText(value), MAX_VALUE_LENGTH);
}

/** Returns the bounded first line of any thrown value. It is never empty. */
export function formatScriptError(error) {
  const [firstLine] = convertToText(error)
    .trim()
    .split(/[\r\n]/, 1);
  return truncateText(firstLine || 'Error', MAX_ERROR_LENGTH);
}

export function createArgumentError(functionName, requirement, value) {
  const quoted = truncateText(inspectValue(value), MAX_QUOTED_ARGUMENT_LENGTH);
  return new TypeError(
    `${functionName}: ${requirement}, but received ${quoted}`,
  );
}

function parseOpenPageEffect({type, title}) {
  if (typeof title !== 'string') {
    throw createArgumentError(
      `porter.${type}`,
      'title must be a string',
      title,
    );
  }
  const errorCode = findTitleError(title.trim());
  if (errorCode) {
    const requirement = TITLE_REQUIREMENTS[errorCode] ?? 'must be valid';
    throw createArgumentError(`porter.${type}`, `title ${requirement}`, title);
  }
  return {type, title: title.trim()};
}

function parseTextEffect({type, text}, earlierEffects) {
  const limit = TEXT_LIMITS.find(({types}) => types.includes(type));
  if (!limit) {
    throw new TypeError(`Unknown effect type ${inspectValue(type)}`);
  }
  if (typeof text !== 'string') {
    throw createArgumentError(`porter.${type}`, 'text must be a string', text);
  }
  const totalLength = earlierEffects
    .filter(effect => limit.types.includes(effect.type))
    .reduce((length, effect) => length + effect.text.length, text.length);
  if (totalLength > limit.maxLength) {
    throw new RangeError(
      `porter.${type}: text totals ${totalLength} characters in this run, but the limit is ${limit.maxLength}`,
    );
  }
  return {type, text};
}

/**
 * Returns `effects` followed by a copy of `effect` that has only its known
 * fields. Throws if `effect` is invalid in `context` or exceeds a limit.
 */
export function appendEffect(effects, effect, context) {
  if (effects.length >= MAX_EFFECT_COUNT) {
    throw new RangeError(
      `porter.${effect.type}: a run can have at most ${MAX_EFFECT_COUNT} effects`,
    );
  }
  if (effect.type === 'replaceCurrentLine' && context.currentLine === null) {
    throw new Error(
      'porter.replaceCurrentLine: the caret must be on a line below the title',
    );
  }
  return [
    ...effects,
    effect.type === 'openPage'
      ? parseOpenPageEffect(effect)
      : parseTextEffect(effect, effects),
  ];
}
