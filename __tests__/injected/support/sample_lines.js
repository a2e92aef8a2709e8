export function createNumberedLines(lineCount) {
  return Array.from({length: lineCount}, (_, index) => `line ${index + 1}`);
}
