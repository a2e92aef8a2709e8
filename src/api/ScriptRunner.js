import {MAX_SCRIPT_LENGTH} from '../utils/script_limits';
import {createSerialQueue} from '../utils/serial_queue';
import {createSandboxConnection} from './sandbox_connection';
import {createFailure} from './sandbox_result';
import {runInSandbox} from './sandbox_run';

// A loaded view only starts a Worker. A new view also starts a content process.
export const WARM_START_TIMEOUT_MS = 2000;
export const COLD_START_TIMEOUT_MS = 15000;

/**
 * Runs user scripts, one at a time, each in a new Worker inside a hidden web
 * view. `ScriptWebView` renders that view for the current connection.
 */
export class ScriptRunner {
  #enqueueTask = createSerialQueue();
  #listeners = new Set();
  #connection = null;
  #connectionCount = 0;

  /**
   * `request` is `{script, context, readClipboard}`, and `context` is
   * `{text, title, project, pageUrl, selection, currentLine}`.
   *
   * Resolves to `{ok, value, error, ms, effects}` and never rejects. The caller
   * applies the effects. A failure other than the script's own exception has an
   * `errorCode`: 'scriptTimeout', 'scriptTooLong' or 'sandboxFailed'.
   */
  runScript(request) {
    return this.#enqueueTask(() => this.#executeRequest(request)).catch(error =>
      createFailure(error, 'sandboxFailed'),
    );
  }

  /** Returns the connection that needs a web view, or null. */
  getConnection = () => this.#connection;

  /** Calls `listener` when the connection changes. Returns its remover. */
  addConnectionListener = listener => {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  };

  async #executeRequest(request) {
    const {length} = request.script;
    if (length > MAX_SCRIPT_LENGTH) {
      return createFailure(
        `The script has ${length} characters, but the limit is ${MAX_SCRIPT_LENGTH}`,
        'scriptTooLong',
      );
    }
    // The OS does not always report that it ended an idle view's process, so a
    // script that did not start in the existing view is sent to a new one.
    if (this.#connection) {
      const attempt = await this.#attemptRun(request, WARM_START_TIMEOUT_MS);
      if (attempt.hasStarted) {
        return attempt.result;
      }
    }
    this.#openConnection();
    return (await this.#attemptRun(request, COLD_START_TIMEOUT_MS)).result;
  }

  async #attemptRun(request, startTimeoutMs) {
    const connection = this.#connection;
    const attempt = await runInSandbox(connection, request, startTimeoutMs);
    if (!attempt.hasStarted) {
      connection.closeConnection();
    }
    return attempt;
  }

  #openConnection() {
    this.#connectionCount += 1;
    const connection = createSandboxConnection({
      key: this.#connectionCount,
      onClose: () => {
        if (this.#connection === connection) {
          this.#setConnection(null);
        }
      },
    });
    this.#setConnection(connection);
  }

  #setConnection(connection) {
    this.#connection = connection;
    this.#listeners.forEach(listener => listener());
  }
}
