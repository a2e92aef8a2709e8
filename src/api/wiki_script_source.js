import wikiScript from '../generated/wiki_script';
import {toScriptLiteral} from '../utils/script_literal';

// A foreign page can replace any built-in function, so the guard uses only
// operators and unforgeable properties.
function guardOrigin(origins, source) {
  const condition = origins
    .map(origin => `location.origin === ${JSON.stringify(origin)}`)
    .join(' || ');
  return `(function () {
    if (window === window.top && (${condition})) {
      ${source}
    }
  })(); true;`;
}

/** Returns source that calls `startBridge(config)` of src/injected/wiki. */
export function buildStartSource(config) {
  return guardOrigin(
    config.origins,
    `${wikiScript}\ninjectedModule.startBridge(${toScriptLiteral(config)});`,
  );
}

/** Returns source that delivers `message` to a started bridge. */
export function buildMessageSource(origins, message) {
  return guardOrigin(
    origins,
    `window.kaishiBridge?.receiveMessage(${toScriptLiteral(message)});`,
  );
}

/** Returns source that loads `url` as a new entry of the page's history. */
export function buildNavigationSource(origins, url) {
  return guardOrigin(origins, `location.assign(${toScriptLiteral(url)});`);
}
