import {getEnv, types} from 'mobx-state-tree';
import {describeError, t} from '../locales';

const UNDO_DURATION_MS = 8000;

/**
 * Plain messages use the OS's toast. It has no button, so toasts with actions
 * or progress are drawn by the app, one for each `id`.
 */
export const Toasts = types
  .model('Toasts')
  .volatile(() => ({actionToasts: [], undoTimer: null}))
  .actions(self => ({
    showMessage(message) {
      getEnv(self).systemApi.showToast(message);
    },
    showError(error) {
      self.showMessage(describeError(error));
    },
    /** `toast` is `{id, message, actions: [{label, onPress}], progress}`. */
    showActionToast(toast) {
      self.hideActionToast(toast.id);
      self.actionToasts = [...self.actionToasts, toast];
    },
    hideActionToast(id) {
      self.actionToasts = self.actionToasts.filter(toast => toast.id !== id);
    },
    /** Runs `action` once, even if its button is pressed twice. */
    runToastAction(id, action) {
      const toast = self.actionToasts.find(other => other.id === id);
      if (toast?.actions.includes(action)) {
        self.hideActionToast(id);
        action.onPress?.();
      }
    },
    showUndo(message, onPress) {
      const actions = [{label: t('common.undo'), onPress}];
      self.showActionToast({id: 'undo', message, actions});
      clearTimeout(self.undoTimer);
      self.undoTimer = setTimeout(
        () => self.hideActionToast('undo'),
        UNDO_DURATION_MS,
      );
    },
    startSubscriptions() {
      return [() => clearTimeout(self.undoTimer)];
    },
  }));
