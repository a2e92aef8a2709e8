/** Starting points that the script editor offers. */
export const SCRIPT_EXAMPLES = {
  countCharacters: {
    glyph: '🔢',
    script: `const text = porter.getSelection() || porter.getText();
const characters = [...text.replaceAll('\\n', '')];
porter.showToast('Characters: ' + characters.length);`,
  },
  toggleCheckbox: {
    glyph: '✅',
    script: `const line = porter.getCurrentLine();
const [, indent, box, text] =
  line.match(/^(\\s*)(?:(⬜|✅)\\uFE0F? ?)?(.*)$/s);
const nextBox = box === '⬜' ? '✅' : '⬜';
porter.replaceCurrentLine(indent + nextBox + ' ' + text);`,
  },
  sortLines: {
    glyph: 'AZ',
    script: `const selection = porter.getSelection();
const ending = selection.endsWith('\\n') ? '\\n' : '';
const lines = selection.replace(/\\n$/, '').split('\\n');
if (lines.length < 2) {
  porter.showToast('Select two or more lines first.');
  return;
}
const collator = new Intl.Collator([], {numeric: true});
lines.sort(collator.compare);
porter.insert(lines.join('\\n') + ending);`,
  },
  pasteAsQuote: {
    glyph: '❝',
    script: `const text = (await porter.readClipboard()).trim();
if (text === '') {
  porter.showToast('Copy some text first.');
  return;
}
const lines = text.split(/\\r?\\n/);
porter.insert(lines.map(line => '> ' + line).join('\\n'));`,
  },
  openDailyPage: {
    glyph: '📅',
    script: `const now = new Date();
const year = now.getFullYear();
const month = String(now.getMonth() + 1).padStart(2, '0');
const day = String(now.getDate()).padStart(2, '0');
porter.openPage(year + '-' + month + '-' + day);`,
  },
};
