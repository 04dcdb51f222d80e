import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";

const ALGORITHM = "aes-256-gcm";
const KEY_LENGTH = 32;
const IV_LENGTH = 12;
const TAG_LENGTH = 16;

/** expo-crypto takes bytes or their base64 text. */
const decodeInput = (input) => Buffer.from(input, "base64");

const encodeOutput = (buffer, encoding = "bytes") =>
  encoding === "bytes" ? new Uint8Array(buffer) : buffer.toString(encoding);

const createKey = (buffer) => ({
  buffer,
  encoded: async (encoding) => encodeOutput(buffer, encoding),
});

const createSealedData = (buffer) => ({
  buffer,
  combined: async (encoding) => encodeOutput(buffer, encoding),
});

/** The AES API of expo-crypto on node:crypto, so that tests encrypt for real. */
export const crypto = {
  AESEncryptionKey: {
    generate: async () => createKey(randomBytes(KEY_LENGTH)),
    import: async (input, encoding) => createKey(Buffer.from(input, encoding)),
  },

  AESSealedData: {
    fromCombined: (input) => createSealedData(decodeInput(input)),
  },

  async aesEncryptAsync(plaintext, key) {
    const iv = randomBytes(IV_LENGTH);
    const cipher = createCipheriv(ALGORITHM, key.buffer, iv);
    const ciphertext = [cipher.update(decodeInput(plaintext)), cipher.final()];
    return createSealedData(
      Buffer.concat([iv, ...ciphertext, cipher.getAuthTag()])
    );
  },

  async aesDecryptAsync({ buffer }, key, { output } = {}) {
    const iv = buffer.subarray(0, IV_LENGTH);
    const decipher = createDecipheriv(ALGORITHM, key.buffer, iv);
    decipher.setAuthTag(buffer.subarray(-TAG_LENGTH));
    const plaintext = decipher.update(buffer.subarray(IV_LENGTH, -TAG_LENGTH));
    return encodeOutput(Buffer.concat([plaintext, decipher.final()]), output);
  },
};
