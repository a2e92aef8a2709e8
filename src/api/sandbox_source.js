import sandboxScript from '../generated/sandbox_script';
import {toScriptLiteral} from '../utils/script_literal';

// A blob Worker inherits this policy, which allows no network source.
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  // The Worker compiles the user's script with the AsyncFunction constructor.
  "script-src 'unsafe-inline' 'unsafe-eval'",
  'worker-src blob:',
  // Early releases of iOS 15 ignore worker-src and read child-src.
  'child-src blob:',
].join('; ');

const WORKER_SOURCE = `${sandboxScript}\ninjectedModule.startWorker();`;

/**
 * The hidden web view's document. Load it without a base URL: its origin is
 * then opaque, so it has no cookies or storage.
 */
export const SANDBOX_HTML = `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<script>
${sandboxScript}
injectedModule.startHost(${toScriptLiteral(WORKER_SOURCE)});
</script>
</head>
</html>`;

/** Returns source that delivers `message` to src/injected/sandbox/host.js. */
export function buildSandboxMessageSource(message) {
  const literal = toScriptLiteral(message);
  return `window.kaishiSandbox?.receiveMessage(${literal}); true;`;
}
