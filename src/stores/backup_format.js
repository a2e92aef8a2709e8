// A backup is `{format, schemaVersion, exportedAt, settings, <list>: [records]}`.
// In memory its contents are `{settings, <list>: [records]}`.
import {getSnapshot, getType} from 'mobx-state-tree';
import {SCHEMA_VERSION} from '../api/Storage';
import {t} from '../locales';
import {isObject, parseJsonObject} from '../utils/json';
import {createTimestamp} from './models/field_types';

const FORMAT_NAME = 'kaishi-backup';
// The other settings describe this phone and its sign-in.
const SETTING_NAMES = [
  'projectName',
  'rewriteLinks',
  'expandSnippets',
  'indexSpotlight',
  'userAgent',
  'dailyTitlePattern',
  'dailyTemplateId',
];

export const BACKUP_LIST_NAMES = [
  'pins',
  'templates',
  'snippets',
  'phrases',
  'toolButtons',
  'menuItems',
];

function pickSettings(settings) {
  const names = SETTING_NAMES.filter(name => name in settings);
  return Object.fromEntries(names.map(name => [name, settings[name]]));
}

export function readBackupContents(root) {
  const lists = BACKUP_LIST_NAMES.map(name => [
    name,
    root[name].records.map(record => getSnapshot(record)),
  ]);
  return {settings: pickSettings(root.settings), ...Object.fromEntries(lists)};
}

export function serializeBackup(contents) {
  const header = {
    format: FORMAT_NAME,
    schemaVersion: SCHEMA_VERSION,
    exportedAt: createTimestamp(),
  };
  return `${JSON.stringify({...header, ...contents}, null, 2)}\n`;
}

function findHeaderError(backup) {
  if (!backup) {
    return t('backup.notJson');
  }
  if (backup.format === FORMAT_NAME && backup.schemaVersion > SCHEMA_VERSION) {
    return t('backup.newerVersion');
  }
  const isBackup =
    backup.format === FORMAT_NAME && backup.schemaVersion === SCHEMA_VERSION;
  return isBackup ? null : t('backup.notBackup');
}

function findSettingsError({settings}, root) {
  if (!isObject(settings) || settings.projectName === '') {
    return t('backup.invalidSection', {section: t('settings.title')});
  }
  const invalidName = Object.keys(pickSettings(settings)).find(
    name => !getType(root.settings).is({[name]: settings[name]}),
  );
  return invalidName && t('backup.invalidSetting', {name: invalidName});
}

function findListError(records, listName, root) {
  const section = t(`backup.sections.${listName}`);
  if (!Array.isArray(records)) {
    return t('backup.invalidSection', {section});
  }
  const invalidRecord = root[listName].findInvalidRecord(records);
  return (
    invalidRecord &&
    t('backup.invalidRecord', {
      section,
      position: invalidRecord.index + 1,
      cause: invalidRecord.message,
    })
  );
}

/** Returns `{contents}` if all of `text` is valid for `root`, else `{error}`. */
export function parseBackup(text, root) {
  const backup = parseJsonObject(text.replace(/^\ufeff/, ''));
  const error =
    findHeaderError(backup) ??
    findSettingsError(backup, root) ??
    BACKUP_LIST_NAMES.map(name => findListError(backup[name], name, root)).find(
      Boolean,
    );
  return error
    ? {error}
    : {contents: {...backup, settings: pickSettings(backup.settings)}};
}
