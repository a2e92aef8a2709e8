import {getEnv, types} from 'mobx-state-tree';
import {describeError, t} from '../locales';

const TOAST_TIMEOUT_MS = 8000;

/**
 * Plain messages use the OS's toast. It has no button, so toasts with actions
 * or progress are drawn by the app, one for each `id`.
 */
export const Toasts = types
  .model('Toasts')
  .volatile(() => ({actionToasts: []}))
  .actions(self => {
    const {systemApi} = getEnv(self);
    const timersById = new Map();

    return {
      showMessage(message) {
        if (systemApi.canShowToast(message)) {
          systemApi.showToast(message);
        } else {
          self.showTimedToast('message', message, {label: t('common.dismiss')});
        }
      },
      showError(error) {
        self.showMessage(describeError(error));
      },
      /** `toast` is `{id, message, actions: [{label, onPress}], progress}`. */
      showActionToast(toast) {
        self.hideActionToast(toast.id);
        self.actionToasts = [...self.actionToasts, toast];
      },
      /** Shows one action, such as Undo, for a few seconds. */
      showTimedToast(id, message, action) {
        self.showActionToast({id, message, actions: [action]});
        timersById.set(
          id,
          setTimeout(() => self.hideActionToast(id), TOAST_TIMEOUT_MS),
        );
      },
      hideActionToast(id) {
        clearTimeout(timersById.get(id));
        if (self.actionToasts.some(toast => toast.id === id)) {
          self.actionToasts = self.actionToasts.filter(
            toast => toast.id !== id,
          );
        }
      },
      /** Runs `action` once, even if its button is pressed twice. */
      runToastAction(id, action) {
        const toast = self.actionToasts.find(other => other.id === id);
        if (toast?.actions.includes(action)) {
          self.hideActionToast(id);
          action.onPress?.();
        }
      },
      startSubscriptions() {
        return [() => timersById.forEach(timer => clearTimeout(timer))];
      },
    };
  });
