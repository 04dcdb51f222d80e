/**
 * A browser has no key store that is safer than the data beside it, so the
 * website stores plain text, and nothing with service user details.
 */
export function createCipher() {
  return {
    encrypt: async (text) => text,
    decrypt: async (text) => text,
    deleteKey: async () => {},
  };
}
