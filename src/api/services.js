import {Platform} from 'react-native';
import {WIKI_ORIGINS} from '../utils/wiki_url';
import {BackupFiles} from './BackupFiles';
import {ImagePicker} from './ImagePicker';
import {ImageUploader} from './ImageUploader';
import {NativeApi} from './NativeApi';
import {Navigator} from './Navigator';
import {ProjectUploader} from './ProjectUploader';
import {QuickActionsApi} from './QuickActionsApi';
import {ScriptRunner} from './ScriptRunner';
import {Storage} from './Storage';
import {SystemApi} from './SystemApi';
import {WikiBridge} from './WikiBridge';

/** Returns the root store's environment: one object for each boundary. */
export function createServices({
  wikiOrigins = WIKI_ORIGINS,
  databaseName = 'kaishi',
  createImageUploader = getToken => new ImageUploader({getToken}),
} = {}) {
  const wikiBridge = new WikiBridge({
    origins: wikiOrigins,
    detectsPull: Platform.OS === 'android',
  });
  const imagePicker = new ImagePicker();
  return {
    wikiOrigins,
    storage: new Storage(databaseName),
    // A database of its own keeps the page index out of the start-up read.
    pageIndexStorage: new Storage(`${databaseName}_page_index`),
    wikiBridge,
    deliveryBridge: new WikiBridge({origins: wikiOrigins}),
    scriptRunner: new ScriptRunner(),
    imagePicker,
    imageUploader: createImageUploader(teamName =>
      wikiBridge.sendRequest('getGyazoToken', {teamName}),
    ),
    projectUploader: new ProjectUploader({wikiBridge, imagePicker}),
    backupFiles: new BackupFiles(),
    navigator: new Navigator(),
    nativeApi: new NativeApi(),
    quickActionsApi: new QuickActionsApi(),
    systemApi: new SystemApi(),
  };
}
