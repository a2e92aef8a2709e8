import dayjs from 'dayjs';
import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {describeError, t} from '../locales';
import {
  BACKUP_LIST_NAMES,
  parseBackup,
  readBackupContents,
  serializeBackup,
} from './backup_format';

function describeReplacement(current, imported) {
  const lines = BACKUP_LIST_NAMES.map(name =>
    t('backup.replacement', {
      section: t(`backup.sections.${name}`),
      currentCount: current[name].length,
      importedCount: imported[name].length,
    }),
  );
  const scriptCount = [...imported.toolButtons, ...imported.menuItems].filter(
    record => record.script,
  ).length;
  if (scriptCount > 0) {
    lines.push('', t('backup.scriptWarning', {scriptCount}));
  }
  return lines.join('\n');
}

export const Backup = types
  .model('Backup')
  // The cause of the last failure, which is too long for a toast.
  .volatile(() => ({error: null}))
  .actions(self => {
    const {backupFiles} = getEnv(self);

    function reportFailure(error) {
      self.error = error.code === 'cancelled' ? null : describeError(error);
    }

    // One action changes everything, so storage writes it in one transaction.
    function applyContents(contents) {
      const root = getRoot(self);
      root.settings.updateSettings(contents.settings);
      BACKUP_LIST_NAMES.forEach(name =>
        root[name].replaceRecords(contents[name]),
      );
      root.toolButtons.addMissingBuiltins();
    }

    return {
      applyContents,

      exportBackup: flow(function* () {
        self.error = null;
        try {
          yield backupFiles.saveText(
            `kaishi-backup-${dayjs().format('YYYY-MM-DD')}.json`,
            serializeBackup(readBackupContents(getRoot(self))),
          );
          getRoot(self).toasts.showMessage(t('backup.exported'));
        } catch (error) {
          reportFailure(error);
        }
      }),

      importBackup: flow(function* () {
        self.error = null;
        try {
          const {contents, error} = parseBackup(
            yield backupFiles.readText(),
            getRoot(self),
          );
          self.error = error ?? (yield self.replaceAfterConfirmation(contents));
        } catch (error) {
          reportFailure(error);
        }
      }),

      /** Resolves with an error message, or null. */
      async replaceAfterConfirmation(contents) {
        const {dialogs, persistence, toasts} = getRoot(self);
        const current = readBackupContents(getRoot(self));
        const summary = describeReplacement(current, contents);
        if (!(await dialogs.askConfirmation('importBackup', {summary}))) {
          return null;
        }
        self.applyContents(contents);
        if (!(await persistence.saveChanges())) {
          self.applyContents(current);
          return t('backup.writeFailed');
        }
        toasts.showMessage(t('backup.imported'));
        return null;
      },
    };
  });
