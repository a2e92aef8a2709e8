import {config} from '../config.js';
import {escapeHtml} from '../html.js';
import {buildPagePath} from '../urls.js';
import {CharacterWriter} from './CharacterWriter.js';
import {parseNotation} from './notation.js';
import {getIndentDepth} from './text.js';

const DECORATION_TAGS = {'*': 'strong', '/': 'i', '-': 'strike'};

function renderPageLink(
  {type, projectName = config.projectName, title},
  content,
) {
  const path = buildPagePath(projectName, title);
  const attributes =
    projectName === config.projectName
      ? `rel="route" data-page-title="${escapeHtml(title)}"`
      : 'rel="noreferrer" target="_blank"';
  return `<a type="${type}" class="page-link" href="${path}" ${attributes}>${content}</a>`;
}

function renderUrlLink({url}, content) {
  const href = escapeHtml(url);
  const attributes = url.startsWith(`${location.origin}/${config.projectName}/`)
    ? 'rel="route"'
    : 'rel="noopener noreferrer" target="_blank"';
  return `<a class="link" href="${href}" ${attributes}>${content}</a>`;
}

/** Another project's icon has both `rel=route` and `target=_blank`. */
function renderIcon({projectName = config.projectName, title}) {
  const path = buildPagePath(projectName, title);
  const target = projectName === config.projectName ? '' : 'target="_blank"';
  const label = escapeHtml(title);
  const image = `<img class="icon" alt="${label}" src="/api/pages${path}/icon">`;
  return `<a class="link icon" href="${path}" rel="route" ${target}>${image}</a>`;
}

function renderDecoration({marks}, content) {
  const tags = [...new Set(marks)].map(mark => DECORATION_TAGS[mark]);
  const html = tags.reduce(
    (inner, tag) => `<${tag}>${inner}</${tag}>`,
    content,
  );
  return `<span class="deco">${html}</span>`;
}

const TOKEN_RENDERERS = {
  plain: (token, content) => content,
  code: (token, content) => `<code class="code">${content}</code>`,
  formula: (token, content) => `<span class="formula">${content}</span>`,
  image: ({url}) => `<img class="image" alt="Image" src="${escapeHtml(url)}">`,
  decoration: renderDecoration,
  link: renderPageLink,
  hashTag: renderPageLink,
  url: renderUrlLink,
  icon: renderIcon,
};

function renderNotation(writer, text) {
  return parseNotation(text)
    .map(token => {
      const prefix = writer.writeCollapsedText(token.prefix);
      const content =
        token.type === 'decoration'
          ? renderNotation(writer, token.text)
          : writer.writeVisibleText(token.text);
      const suffix = writer.writeCollapsedText(token.suffix);
      return prefix + TOKEN_RENDERERS[token.type](token, content) + suffix;
    })
    .join('');
}

function renderBody(writer, text, {showsSource}) {
  if (text === '') {
    return '<br class="empty-char-index">';
  }
  if (showsSource) {
    return writer.writeVisibleText(text);
  }
  const html = renderNotation(writer, text);
  return text.startsWith('>') ? `<span class="quote">${html}</span>` : html;
}

/** Returns the inner HTML of a `.line`. */
export function renderLine({text, isTitle, hasCaret, blockType}) {
  const writer = new CharacterWriter(text);
  const depth = isTitle ? 0 : getIndentDepth(text);
  const indent = writer.writeVisibleText(text.slice(0, depth));
  const body = renderBody(writer, text.slice(depth), {
    showsSource: isTitle || hasCaret || blockType === 'code',
  });
  const content = indent
    ? `<span class="indent-mark">${indent}</span><span class="indent">${body}</span>`
    : body;
  const className = blockType ? `text ${blockType}-block` : 'text';
  return `<span class="${className}">${content}</span>`;
}
