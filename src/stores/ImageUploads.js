import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {describeError, t} from '../locales';
import {AppError} from '../utils/app_error';
import {startCancellableTask} from '../utils/cancellable_task';
import {isImageUrl} from '../utils/image_url';

const STALL_TIMEOUT_MS = 20000;
// The known values of a project's `uploadImageTo`; `gcs` is its own storage.
const DESTINATIONS = ['gyazo', 'gcs'];

/**
 * The second half of the image flow: upload and insert. An upload is
 * `{image, page, destination}`, and has one toast at a time.
 */
export const ImageUploads = types.model('ImageUploads').actions(self => {
  const {imagePicker, imageUploader, navigator, projectUploader} = getEnv(self);

  function showToast({image}, toast) {
    getRoot(self).toasts.showActionToast({id: image.uri, ...toast});
  }

  // Anyone with the URL can read a Gyazo image, so that is never a fallback.
  function chooseDestination(upload, {uploadImageTo}) {
    if (upload.destination || DESTINATIONS.includes(uploadImageTo)) {
      return upload.destination ?? uploadImageTo;
    }
    return getRoot(self).editor.showSheet('image-destination');
  }

  async function sendImage(upload, {signal, restartTimeout}, showProgress) {
    const {image, page} = upload;
    const project = await getRoot(self).wikiNavigation.queryWiki('getProject', {
      project: page.project,
    });
    const destination =
      !signal.aborted && (await chooseDestination(upload, project));
    if (!destination || signal.aborted) {
      throw new AppError('cancelled', 'The upload has no destination');
    }
    if (destination === 'gcs') {
      return projectUploader.uploadImage(image, page.project, signal);
    }
    restartTimeout(STALL_TIMEOUT_MS);
    return imageUploader.upload(image.uri, image.mime, {
      signal,
      teamName: project.gyazoTeamsName,
      onProgress(progress) {
        restartTimeout(STALL_TIMEOUT_MS);
        showProgress(progress);
      },
    });
  }

  /** Shows progress and Cancel, and resolves with the image's URL. */
  async function uploadWithToast(upload) {
    let isRunning = true;
    const {result, cancelTask} = startCancellableTask(
      controls => sendImage(upload, controls, showProgress),
      'uploadTimeout',
    );
    const actions = [{label: t('common.cancel'), onPress: cancelTask}];
    function showProgress(progress) {
      if (isRunning) {
        showToast(upload, {message: t('images.uploading'), actions, progress});
      }
    }
    showProgress(0);
    try {
      const {url} = await result;
      if (!isImageUrl(url)) {
        throw new AppError('uploadInvalidResponse', 'url is not an image URL');
      }
      return url;
    } finally {
      isRunning = false;
      getRoot(self).toasts.hideActionToast(upload.image.uri);
    }
  }

  function offerRetry(upload, error) {
    const retryAction =
      error.code === 'gyazoNotConnected'
        ? {
            label: t('images.useProjectStorage'),
            onPress: () => self.startUpload({...upload, destination: 'gcs'}),
          }
        : {label: t('common.retry'), onPress: () => self.startUpload(upload)};
    const discardAction = {
      label: t('images.discard'),
      onPress: () => imagePicker.removeImage(upload.image),
    };
    showToast(upload, {
      message: describeError(error),
      actions: [discardAction, retryAction],
    });
  }

  function offerLink(upload, link) {
    const {editor, wikiView} = getRoot(self);
    function insertIntoOpenPage() {
      navigator.showEditor();
      insertLink({...upload, page: wikiView.page}, link);
    }
    showToast(upload, {
      message: t('images.notInserted'),
      actions: [
        {label: t('images.copyLink'), onPress: () => editor.copyText(link)},
        {label: t('images.insertHere'), onPress: insertIntoOpenPage},
      ],
    });
  }

  async function insertLink(upload, link) {
    const {editor, toasts} = getRoot(self);
    try {
      // The user may have selected text for another purpose during the upload.
      const payload = {text: link, avoidsTitle: true, keepsSelectedText: true};
      await editor.sendEdit(upload.page, 'insert', payload);
    } catch (error) {
      toasts.showError(error);
      offerLink(upload, link);
    }
  }

  function isCaretAvailable({page}) {
    const {wikiView} = getRoot(self);
    return (
      navigator.isEditorShown() &&
      wikiView.documentId === page.documentId &&
      wikiView.page?.pageId === page.pageId
    );
  }

  return {
    startUpload: flow(function* (upload) {
      try {
        const link = `[${yield uploadWithToast(upload)}]`;
        if (isCaretAvailable(upload)) {
          yield insertLink(upload, link);
        } else {
          offerLink(upload, link);
        }
      } catch (error) {
        if (error.code !== 'cancelled') {
          offerRetry(upload, error);
          return;
        }
      }
      yield imagePicker.removeImage(upload.image);
    }),
  };
});
