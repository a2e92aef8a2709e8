const TYPED_CHARACTERS = {'‘': "'", '’': "'", '“': '"', '”': '"', '—': '--'};

/**
 * Reverts the smart quote or dash that iOS substituted for the last keystroke,
 * which React Native has no prop to prevent. A longer insertion stays as it is.
 */
export function revertSmartPunctuation(previousText, text) {
  let index = 0;
  while (index < text.length && text[index] === previousText[index]) {
    index++;
  }
  const typedText = TYPED_CHARACTERS[text[index]];
  const suffix = text.slice(index + 1);
  const isDeletion = previousText.endsWith(text.slice(index));
  const isKeystroke = !isDeletion && previousText.slice(index).endsWith(suffix);
  return typedText && isKeystroke
    ? text.slice(0, index) + typedText + suffix
    : text;
}
