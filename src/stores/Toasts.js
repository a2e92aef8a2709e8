import {getEnv, types} from 'mobx-state-tree';
import {describeError} from '../locales';

const OFFER_DURATION_MS = 8000;

/**
 * Plain messages use the OS's toast. It has no button, so toasts with actions
 * or progress are drawn by the app, one for each `id`.
 */
export const Toasts = types
  .model('Toasts')
  .volatile(() => ({actionToasts: [], offerTimer: null}))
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
      if (self.actionToasts.some(toast => toast.id === id)) {
        self.actionToasts = self.actionToasts.filter(toast => toast.id !== id);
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
    /** Shows an action such as Undo for a few seconds. */
    showOffer(message, action) {
      self.showActionToast({id: 'offer', message, actions: [action]});
      clearTimeout(self.offerTimer);
      self.offerTimer = setTimeout(
        () => self.hideActionToast('offer'),
        OFFER_DURATION_MS,
      );
    },
    startSubscriptions() {
      return [() => clearTimeout(self.offerTimer)];
    },
  }));
