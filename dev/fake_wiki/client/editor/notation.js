// Splits a line into tokens. A token's source is `prefix + text + suffix`, of
// which only `text` is displayed outside the caret's line.

const TOKEN =
  /`[^`]+`|\[[*/-]+ (?:[^[\]]|\[[^[\]]*\])+\]|\[[^[\]]+\]|https?:\/\/[^\s\]]+|#[^\s[\]]+/g;
const IMAGE_URL =
  /^https?:\/\/((\S+\.)?gyazo\.com\/[\da-f]+\S*|\S+\.(gif|jpe?g|png|svg|webp))$/i;

function createToken(type, text, properties) {
  return {type, prefix: '', text, suffix: '', ...properties};
}

/** Parses `title`, `/project` or `/project/title`. */
function parseLinkTarget(target) {
  const match = /^\/([a-z\d-]+)(?:\/(.*))?$/i.exec(target);
  return match
    ? {projectName: match[1], title: match[2] ?? ''}
    : {title: target};
}

function parseBrackets(content) {
  const brackets = {prefix: '[', suffix: ']'};
  const collapsed = {prefix: '[', suffix: `${content}]`};

  const [, marks, markedText] = /^([*/-]+|\$) (.+)$/s.exec(content) ?? [];
  if (marks) {
    const type = marks === '$' ? 'formula' : 'decoration';
    return createToken(type, markedText, {
      prefix: `[${marks} `,
      suffix: ']',
      marks,
    });
  }
  if (IMAGE_URL.test(content)) {
    return createToken('image', '', {...collapsed, url: content});
  }
  const urlFirst = /^(https?:\/\/\S+) (.+)$/s.exec(content);
  if (urlFirst) {
    const [, url, label] = urlFirst;
    return createToken('url', label, {prefix: `[${url} `, suffix: ']', url});
  }
  const urlLast = /^(.+) (https?:\/\/\S+)$/s.exec(content);
  if (urlLast) {
    const [, label, url] = urlLast;
    return createToken('url', label, {prefix: '[', suffix: ` ${url}]`, url});
  }
  if (/^https?:\/\/\S+$/.test(content)) {
    return createToken('url', content, {...brackets, url: content});
  }
  if (/.\.icon$/.test(content)) {
    const target = parseLinkTarget(content.replace(/\.icon$/, ''));
    return createToken('icon', '', {...collapsed, ...target});
  }
  if (content.trim() === '') {
    return createToken('plain', content, brackets);
  }
  return createToken('link', content, {
    ...brackets,
    ...parseLinkTarget(content),
  });
}

function parseToken(source, previousCharacter = ' ') {
  switch (source[0]) {
    case '`':
      return createToken('code', source.slice(1, -1), {
        prefix: '`',
        suffix: '`',
      });
    case '[':
      return parseBrackets(source.slice(1, -1));
    case '#':
      return /\s/.test(previousCharacter)
        ? createToken('hashTag', source, {title: source.slice(1)})
        : createToken('plain', source);
    default:
      return createToken('url', source, {url: source});
  }
}

export function parseNotation(text) {
  const tokens = [];
  let offset = 0;
  for (const match of text.matchAll(TOKEN)) {
    tokens.push(
      createToken('plain', text.slice(offset, match.index)),
      parseToken(match[0], text[match.index - 1]),
    );
    offset = match.index + match[0].length;
  }
  return [...tokens, createToken('plain', text.slice(offset))];
}
