// Every selector. See docs/wiki_contract.md. The wiki unmounts its editor
// outside the page layout, so no element is kept between calls.

export function getTextInput() {
  return document.getElementById('text-input');
}

export function getLinesElement() {
  return document.getElementById('editor')?.querySelector('.lines') ?? null;
}

export function hasEditorElements() {
  return getTextInput() !== null && getLinesElement() !== null;
}

export function isTextInput(element) {
  return element !== null && element === getTextInput();
}

export function getLineElement(lineId) {
  return document.getElementById(`L${lineId}`);
}

/** Only the caret's line shows its source text; others render their notation. */
export function isShowingSource(lineElement) {
  return lineElement.classList.contains('cursor-line');
}

/** `index` counts grapheme clusters. Collapsed notation shares one element. */
export function getCharacterElement(lineElement, index) {
  return lineElement.querySelector(`.char-index.c-${index}`);
}

export function getRenderedCharacters(lineId) {
  const elements = getLineElement(lineId)?.querySelectorAll('.char-index');
  return Array.from(elements ?? [], element => element.textContent);
}

export function getCaretElement() {
  // Other users' carets are `.cursor` elements too.
  return document.querySelector('.cursor-container > .cursor');
}

/** Returns the viewport coordinate above which the wiki's own bar covers text. */
export function getNavbarBottom() {
  const navbar = document.querySelector('nav.navbar');
  return navbar?.getBoundingClientRect().bottom ?? 0;
}

/** Returns null when the editor is not mounted. */
export function isPagePersistent() {
  const pageElement = document.getElementById('editor')?.closest('.page');
  return pageElement ? !pageElement.classList.contains('not-persistent') : null;
}

export function isPopupMenuOpen() {
  return Array.from(document.getElementsByClassName('popup-menu')).some(
    menu => menu.offsetHeight > 0,
  );
}

/**
 * Returns `{url, isWikiNotation, opensWindow}` for the link in the page text
 * that contains `element`, or null. Links that the wiki generates, such as a
 * code block's file, are not part of the text.
 */
export function findTextLink(element) {
  const anchor = element.closest?.('.lines a[href]');
  if (!anchor) {
    return null;
  }
  const isAbsolute = /^[a-z][a-z\d+.-]*:/i.test(anchor.getAttribute('href'));
  const isWikiNotation = !isAbsolute && anchor.matches('.page-link, .icon');
  if (!isAbsolute && !isWikiNotation && !anchor.matches('.link')) {
    return null;
  }
  const opensWindow = anchor.target === '_blank';
  return {url: anchor.href, isWikiNotation, opensWindow};
}

export function isAppleOs() {
  const os = document.documentElement.dataset.os ?? navigator.platform;
  return /mac|ios|iphone|ipad/i.test(os);
}
