import {getEnv, types} from 'mobx-state-tree';
import {t} from '../locales';

/** Confirmations. `key` names `{title, message, confirm, cancel}` in the locales. */
export const Dialogs = types.model('Dialogs').actions(self => ({
  /** Resolves true if the user agrees. `values` fill the message. */
  askConfirmation(key, {isDestructive = true, ...values} = {}) {
    return getEnv(self).systemApi.askConfirmation({
      title: t(`dialogs.${key}.title`),
      message: t(`dialogs.${key}.message`, values),
      confirmLabel: t(`dialogs.${key}.confirm`),
      cancelLabel: t(`dialogs.${key}.cancel`),
      isDestructive,
    });
  },
}));
