import {Platform} from 'react-native';
import {WIKI_ORIGINS} from '../utils/wiki_url';
import {NativeApi} from './NativeApi';
import {Navigator} from './Navigator';
import {QuickActionsApi} from './QuickActionsApi';
import {Storage} from './Storage';
import {SystemApi} from './SystemApi';
import {WikiBridge} from './WikiBridge';

/** Returns the root store's environment: one object for each boundary. */
export function createServices({
  wikiOrigins = WIKI_ORIGINS,
  databaseName = 'kaishi',
} = {}) {
  return {
    wikiOrigins,
    storage: new Storage(databaseName),
    // A database of its own keeps the page index out of the start-up read.
    pageIndexStorage: new Storage(`${databaseName}_page_index`),
    wikiBridge: new WikiBridge({
      origins: wikiOrigins,
      detectsPull: Platform.OS === 'android',
    }),
    navigator: new Navigator(),
    nativeApi: new NativeApi(),
    quickActionsApi: new QuickActionsApi(),
    systemApi: new SystemApi(),
  };
}
