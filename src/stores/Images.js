import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {describeError, t} from '../locales';

const PERMISSION_ERROR_CODES = ['photosDenied', 'cameraDenied'];

/** The first half of the image flow: pick and crop. */
export const Images = types.model('Images').actions(self => {
  const {imagePicker, systemApi} = getEnv(self);

  /** Resolves with the cropped file, or null if the user cancels a step. */
  async function chooseImage() {
    const {editor} = getRoot(self);
    const source = await editor.showSheet('image-source');
    const photo = source && (await imagePicker.pickImage(source));
    if (!photo) {
      return null;
    }
    try {
      const preset = await editor.showSheet('image-crop');
      const labels = {
        title: t('images.cropTitle'),
        confirm: t('images.cropConfirm'),
        cancel: t('common.cancel'),
      };
      return preset ? await imagePicker.cropImage(photo, preset, labels) : null;
    } finally {
      await imagePicker.removeImage(photo);
    }
  }

  return {
    addImage: flow(function* (page) {
      const {imageUploads, toasts} = getRoot(self);
      try {
        const image = yield chooseImage();
        if (image) {
          // The user keeps editing during the upload.
          imageUploads.startUpload({image, page});
        }
      } catch (error) {
        if (!PERMISSION_ERROR_CODES.includes(error.code)) {
          throw error;
        }
        toasts.showActionToast({
          id: 'imagePermission',
          message: describeError(error),
          actions: [
            {label: t('common.dismiss')},
            {label: t('images.openSettings'), onPress: systemApi.openSettings},
          ],
        });
      }
    }),
  };
});
