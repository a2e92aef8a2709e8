import {config} from './config.js';
import {escapeHtml} from './html.js';
import {buildPagePath} from './urls.js';

function renderCard({title, descriptions}) {
  const path = buildPagePath(config.projectName, title);
  return `<li class="page-list-item">
    <a href="${path}" rel="route">
      <div class="title">${escapeHtml(title)}</div>
      <div class="description">${escapeHtml(descriptions.join('\n'))}</div>
    </a>
  </li>`;
}

export function renderListLayout(cards, query) {
  const {projectName} = config;
  const queryValue = escapeHtml(query);
  return `<div class="page-list">
    <form action="/${projectName}/search/page">
      <input type="search" name="q" value="${queryValue}" placeholder="Search" aria-label="Search">
    </form>
    <ul class="grid">${cards.map(renderCard).join('')}</ul>
    ${cards.length === 0 ? '<p>No pages. Choose New to write one.</p>' : ''}
    <a href="/projects/${projectName}/settings/basic" rel="external">Project settings</a>
  </div>`;
}

export function renderErrorLayout(message) {
  return `<section class="panel error">
    <h1>This page cannot be shown</h1>
    <p>${escapeHtml(message)}</p>
  </section>`;
}

export function renderPageLayout() {
  return `<div class="page-menu">
      <a href="/${config.projectName}/" rel="route">All pages</a>
      <button id="delete-page" type="button">Delete page</button>
    </div>
    <main class="page">
      <div class="editor" id="editor">
        <div class="cursor-container"><div class="cursor" hidden></div></div>
        <div class="compute-line" id="compute-line">
          <div class="line"><span class="char-index c-0">M</span></div>
        </div>
        <div>
          <textarea class="text-input" id="text-input" aria-label="Page text"
            wrap="off" spellcheck="false" autocapitalize="none" readonly></textarea>
        </div>
        <div class="selection-container"></div>
        <div class="popup-container"></div>
        <div class="pointer-event"><div class="lines"></div></div>
      </div>
    </main>`;
}
