export const MAX_TITLE_LENGTH = 240;

const REWRITTEN_TITLE_RULES = [
  ['titleBrackets', /[[\]]/],
  ['titleLineBreak', /[\t\r\n]/],
  ['titleUrl', /https?:\/\//i],
  ['titleIcon', /\.icon$/i],
  // URL parsers remove the path segments "." and "..".
  ['titleReserved', /^(new|\.\.?)$/i],
];

/** Titles with equal keys are one page on the wiki. */
export function getTitleKey(title) {
  return title.replace(/ /g, '_').toLowerCase();
}

export function getPageKey({project, title}) {
  return `${project.toLowerCase()}/${getTitleKey(title)}`;
}

/** Returns an error code if the wiki would not keep the trimmed `title`, else null. */
export function findTitleError(title) {
  if (title === '') {
    return 'titleBlank';
  }
  if (title.length > MAX_TITLE_LENGTH) {
    return 'titleTooLong';
  }
  const rule = REWRITTEN_TITLE_RULES.find(([, pattern]) => pattern.test(title));
  return rule?.[0] ?? null;
}
