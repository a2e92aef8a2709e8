import {
  appendEffect,
  formatScriptError,
  formatScriptValue,
} from '../utils/script_limits';

/** `errorCode` is omitted for the script's own exception. */
export function createFailure(error, errorCode) {
  return {
    ok: false,
    value: null,
    error: formatScriptError(error),
    ...(errorCode && {errorCode}),
    ms: 0,
    effects: [],
  };
}

/** Converts the untrusted payload of a `finished` message to a result. */
export function parseResult(payload, context) {
  try {
    if (!payload.ok) {
      return createFailure(payload.error);
    }
    const effects = payload.effects.reduce(
      (validEffects, effect) => appendEffect(validEffects, effect, context),
      [],
    );
    const value = formatScriptValue(payload.value);
    return {ok: true, value, error: null, ms: 0, effects};
  } catch (error) {
    return createFailure(error, 'sandboxFailed');
  }
}
