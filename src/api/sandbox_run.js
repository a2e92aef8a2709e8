import {
  CLIPBOARD_TIMEOUT_MS,
  formatScriptError,
  SCRIPT_TIMEOUT_MS,
} from '../utils/script_limits';
import {createFailure, parseResult} from './sandbox_result';

function createStopwatch() {
  let previousMs = 0;
  let startTime = null;
  const getElapsedMs = () =>
    previousMs + (startTime === null ? 0 : Date.now() - startTime);
  return {
    getElapsedMs,
    start() {
      startTime = Date.now();
    },
    pause() {
      previousMs = getElapsedMs();
      startTime = null;
    },
  };
}

async function createClipboardReply(readClipboard) {
  try {
    return {ok: true, value: (await readClipboard()) ?? ''};
  } catch (error) {
    return {ok: false, error: formatScriptError(error?.message ?? error)};
  }
}

/**
 * Runs one script through `connection` and enforces its timeouts. Resolves to
 * `{result, hasStarted}`; `hasStarted` is false if the Worker never answered.
 */
export function runInSandbox(connection, request, startTimeoutMs) {
  const {script, context, readClipboard} = request;
  return new Promise(resolve => {
    const stopwatch = createStopwatch();
    let timerId = null;
    let hasStarted = false;
    let hasFinished = false;

    function finishRun(result) {
      hasFinished = true;
      clearTimeout(timerId);
      resolve({result: {...result, ms: stopwatch.getElapsedMs()}, hasStarted});
      connection.stopRun();
    }

    function replaceTimeout(timeoutMs, errorCode, message) {
      clearTimeout(timerId);
      timerId = setTimeout(
        () => finishRun(createFailure(message, errorCode)),
        timeoutMs,
      );
    }

    function resumeScriptTimeout() {
      replaceTimeout(
        SCRIPT_TIMEOUT_MS - stopwatch.getElapsedMs(),
        'scriptTimeout',
        `The script did not finish within ${SCRIPT_TIMEOUT_MS} ms`,
      );
      stopwatch.start();
    }

    // The OS can show a paste prompt, whose time is not charged to the script.
    async function answerClipboardRequest() {
      stopwatch.pause();
      replaceTimeout(
        CLIPBOARD_TIMEOUT_MS,
        'scriptTimeout',
        `porter.readClipboard did not finish within ${CLIPBOARD_TIMEOUT_MS} ms`,
      );
      const reply = await createClipboardReply(readClipboard);
      if (!hasFinished) {
        resumeScriptTimeout();
        connection.sendMessage('clipboardReply', reply);
      }
    }

    function handleMessage({type, payload}) {
      switch (type) {
        case 'started':
          hasStarted = true;
          resumeScriptTimeout();
          break;
        case 'readClipboard':
          answerClipboardRequest();
          break;
        case 'finished':
          finishRun(parseResult(payload, context));
          break;
        case 'failed':
          finishRun(createFailure(payload, 'sandboxFailed'));
          break;
      }
    }

    connection.startRun({script, context}, handleMessage);
    replaceTimeout(
      startTimeoutMs,
      'sandboxFailed',
      `The sandbox did not start within ${startTimeoutMs} ms`,
    );
  });
}
