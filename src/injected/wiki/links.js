import {postNotification} from './messenger';
import {findTextLink} from './site/editor_dom';

function handleClick(event) {
  const link = findTextLink(event.target);
  if (link === null || (link.isWikiNotation && !link.opensWindow)) {
    return;
  }
  event.preventDefault();
  // The wiki's router need not check `defaultPrevented`.
  event.stopImmediatePropagation();
  const {url, isWikiNotation} = link;
  postNotification('linkPressed', {url, isWikiNotation});
}

export function watchLinks() {
  window.addEventListener('click', handleClick, true);
}
