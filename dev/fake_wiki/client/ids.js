/** Returns 24 hexadecimal digits, the form of the wiki's ids. */
export function createId() {
  const bytes = crypto.getRandomValues(new Uint8Array(12));
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
}
