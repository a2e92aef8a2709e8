import busboy from 'busboy';
import {EventEmitter, once} from 'node:events';
import {createServer} from 'node:http';
import {pipeline} from 'node:stream/promises';

const UPLOAD_PATH = '/api/upload';
const IMAGE_ID = '0123456789abcdef0123456789abcdef';

export const GYAZO_IMAGE_URL = `https://gyazo.com/${IMAGE_ID}`;

async function parseUpload(request) {
  const {method, url, headers} = request;
  const upload = {method, url, headers, fields: {}, files: {}};
  const parser = busboy({headers});
  parser.on('field', (name, value) => {
    upload.fields[name] = value;
  });
  parser.on('file', (name, stream, {filename, mimeType}) => {
    const chunks = [];
    stream.on('data', chunk => chunks.push(chunk));
    stream.on('error', error => parser.destroy(error));
    stream.on('end', () => {
      upload.files[name] = {filename, mimeType, bytes: Buffer.concat(chunks)};
    });
  });
  await pipeline(request, parser);
  return upload;
}

function buildResponse({method, url, fields, files}, token) {
  if (method !== 'POST' || url !== UPLOAD_PATH) {
    return {status: 404, body: {message: 'Unknown route'}};
  }
  if (fields.access_token !== token) {
    return {status: 401, body: {message: 'Invalid access_token'}};
  }
  if (!files.imagedata?.filename) {
    return {status: 400, body: {message: 'imagedata needs a filename'}};
  }
  return {
    status: 200,
    body: {
      image_id: IMAGE_ID,
      // The sample in Gyazo's reference has this scheme.
      permalink_url: `http://gyazo.com/${IMAGE_ID}`,
      url: `https://i.gyazo.com/${IMAGE_ID}.jpg`,
      type: 'jpg',
    },
  };
}

/** Starts a local server with Gyazo's upload contract that accepts `token`. */
export async function startGyazoServer({token}) {
  const events = new EventEmitter();
  const uploads = [];
  let responseOverride = null;

  const server = createServer(async (request, response) => {
    let upload;
    try {
      upload = await parseUpload(request);
    } catch {
      response.writeHead(400).end('{"message":"Invalid multipart body"}');
      return;
    }
    uploads.push(upload);
    response.on('close', () => events.emit('disconnect'));
    events.emit('upload');
    if (responseOverride === 'hang') {
      return;
    }
    const {status, body} = responseOverride ?? buildResponse(upload, token);
    const isText = typeof body === 'string';
    response
      .writeHead(status, {
        'Content-Type': isText ? 'text/html' : 'application/json',
      })
      .end(isText ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    endpoint: `http://127.0.0.1:${server.address().port}${UPLOAD_PATH}`,
    /** `[{method, url, headers, fields, files}]` */
    uploads,
    /** `response` is `{status, body}`, 'hang', or null for the contract. */
    setResponse(response) {
      responseOverride = response;
    },
    waitForNextUpload: () => once(events, 'upload'),
    waitForNextDisconnect: () => once(events, 'disconnect'),
    close() {
      server.closeAllConnections();
      return new Promise(resolve => server.close(() => resolve()));
    },
  };
}
