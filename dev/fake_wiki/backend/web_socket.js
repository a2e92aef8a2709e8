// The part of RFC 6455 that a browser needs to exchange JSON text messages.
const {createHash} = require('node:crypto');

const HANDSHAKE_GUID = '258EAFA5-E914-47DA-95CA-C5AB0DC85B11';
const OPCODES = {continuation: 0, text: 1, close: 8};
// The top bit is FIN in a frame's first byte and MASK in its second.
const TOP_BIT = 128;
const LENGTH_CODE_16_BIT = 126;
const LENGTH_CODE_64_BIT = 127;
const HEADER_LENGTHS = {[LENGTH_CODE_16_BIT]: 4, [LENGTH_CODE_64_BIT]: 10};
const MASK_LENGTH = 4;

function encodeFrame(text) {
  const payload = Buffer.from(text);
  const header = Buffer.alloc(10);
  header[0] = TOP_BIT + OPCODES.text;
  if (payload.length < LENGTH_CODE_16_BIT) {
    header[1] = payload.length;
  } else if (payload.length <= 0xffff) {
    header[1] = LENGTH_CODE_16_BIT;
    header.writeUInt16BE(payload.length, 2);
  } else {
    header[1] = LENGTH_CODE_64_BIT;
    header.writeBigUInt64BE(BigInt(payload.length), 2);
  }
  const headerLength = HEADER_LENGTHS[header[1]] ?? 2;
  return Buffer.concat([header.subarray(0, headerLength), payload]);
}

/** Returns the first frame of `bytes`, or null while it is incomplete. */
function decodeFrame(bytes) {
  const lengthCode = bytes[1] % TOP_BIT;
  const maskOffset = HEADER_LENGTHS[lengthCode] ?? 2;
  const payloadOffset = maskOffset + MASK_LENGTH;
  if (bytes.length < payloadOffset) {
    return null;
  }
  let payloadLength = lengthCode;
  if (lengthCode === LENGTH_CODE_16_BIT) {
    payloadLength = bytes.readUInt16BE(2);
  } else if (lengthCode === LENGTH_CODE_64_BIT) {
    payloadLength = Number(bytes.readBigUInt64BE(2));
  }
  const byteCount = payloadOffset + payloadLength;
  if (bytes.length < byteCount) {
    return null;
  }
  const payload = bytes
    .subarray(payloadOffset, byteCount)
    // eslint-disable-next-line no-bitwise -- The protocol masks with XOR.
    .map((byte, index) => byte ^ bytes[maskOffset + (index % MASK_LENGTH)]);
  return {
    isFinal: bytes[0] >= TOP_BIT,
    opcode: bytes[0] % 16,
    payload,
    byteCount,
  };
}

/** Completes the handshake, then calls `onMessage` with each parsed message. */
function acceptWebSocket(request, socket, onMessage) {
  const acceptKey = createHash('sha1')
    .update(request.headers['sec-websocket-key'] + HANDSHAKE_GUID)
    .digest('base64');
  socket.write(
    'HTTP/1.1 101 Switching Protocols\r\n' +
      'Upgrade: websocket\r\nConnection: Upgrade\r\n' +
      `Sec-WebSocket-Accept: ${acceptKey}\r\n\r\n`,
  );

  let unreadBytes = Buffer.alloc(0);
  const fragments = [];

  function handleFrame({opcode, isFinal, payload}) {
    if (opcode === OPCODES.close) {
      socket.destroy();
    } else if (opcode === OPCODES.text || opcode === OPCODES.continuation) {
      fragments.push(payload);
      if (isFinal) {
        onMessage(JSON.parse(Buffer.concat(fragments.splice(0)).toString()));
      }
    }
  }

  socket.on('data', chunk => {
    unreadBytes = Buffer.concat([unreadBytes, chunk]);
    let frame = decodeFrame(unreadBytes);
    while (frame) {
      unreadBytes = unreadBytes.subarray(frame.byteCount);
      handleFrame(frame);
      frame = decodeFrame(unreadBytes);
    }
  });
  socket.on('end', () => socket.destroy());
  socket.on('error', () => socket.destroy());
}

function sendMessage(socket, message) {
  if (socket.writable) {
    socket.write(encodeFrame(JSON.stringify(message)));
  }
}

module.exports = {acceptWebSocket, sendMessage};
