const {randomUUID} = require('node:crypto');

/** Returns 24 hexadecimal digits, the form of the wiki's ids. */
function createId() {
  return randomUUID().replaceAll('-', '').slice(0, 24);
}

module.exports = {createId};
