import {AppError} from './app_error';

/**
 * Starts `task({signal, restartTimeout})`, and returns `{result, cancelTask}`.
 * `result` rejects as soon as the task is cancelled (code `cancelled`) or the
 * timeout that it last started expires, whatever the task does afterwards.
 */
export function startCancellableTask(task, timeoutCode) {
  const controller = new AbortController();
  let timer;
  let abortTask;
  const abortPromise = new Promise((resolve, reject) => {
    abortTask = code => {
      reject(new AppError(code, `The task was aborted with code ${code}`));
      controller.abort();
    };
  });

  function restartTimeout(timeoutMs) {
    clearTimeout(timer);
    if (!controller.signal.aborted) {
      timer = setTimeout(() => abortTask(timeoutCode), timeoutMs);
    }
  }

  const completion = task({signal: controller.signal, restartTimeout});
  return {
    result: Promise.race([abortPromise, completion]).finally(() =>
      clearTimeout(timer),
    ),
    cancelTask: () => abortTask('cancelled'),
  };
}
