import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {t} from '../locales';
import {BACKUP_LIST_NAMES} from './backup_format';
import {loadSnapshots, observeSnapshots} from './snapshots';

const RECORD_LIST_NAMES = [...BACKUP_LIST_NAMES, 'outbox'];

/** Loads the user's settings and records, and writes each change. */
export const Persistence = types
  .model('Persistence')
  .views(self => ({
    get nodes() {
      const root = getRoot(self);
      const recordNodes = RECORD_LIST_NAMES.map(name => [
        name,
        root[name].recordsById,
      ]);
      return {
        settings: root.settings,
        draft: root.draft,
        ...Object.fromEntries(recordNodes),
      };
    },
  }))
  .actions(self => {
    const {storage, systemApi} = getEnv(self);
    return {
      /** Resolves true on a fresh install. */
      loadRecords: flow(function* () {
        const {isEmpty, unreadableCount} = yield loadSnapshots(
          storage,
          self.nodes,
        );
        self.reportUnreadable(unreadableCount);
        return isEmpty;
      }),
      reportUnreadable(unreadableCount) {
        if (unreadableCount > 0) {
          getRoot(self).toasts.showActionToast({
            id: 'unreadable',
            message: t('storage.unreadable', {unreadableCount}),
            actions: [{label: t('common.close')}],
          });
        }
      },
      /** Resolves true once every change so far is stored, and false on failure. */
      saveChanges: flow(function* () {
        const {toasts} = getRoot(self);
        try {
          yield storage.flushValues();
          toasts.hideActionToast('storage');
          return true;
        } catch {
          toasts.showActionToast({
            id: 'storage',
            message: t('storage.writeFailed'),
            actions: [{label: t('common.retry'), onPress: self.saveChanges}],
          });
          return false;
        }
      }),
      startSubscriptions() {
        return [
          ...observeSnapshots(storage, self.nodes, self.saveChanges),
          systemApi.addAppStateListener('background', self.saveChanges),
        ];
      },
    };
  });
