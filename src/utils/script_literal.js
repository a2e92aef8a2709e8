/** Returns a JavaScript expression that evaluates to the JSON data `value`. */
export function toScriptLiteral(value) {
  const stringLiteral = JSON.stringify(JSON.stringify(value)).replace(
    /[<\u2028\u2029]/g,
    match => `\\u${match.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  return `JSON.parse(${stringLiteral})`;
}
