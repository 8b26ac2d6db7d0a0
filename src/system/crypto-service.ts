export type CryptoService = {
  /** Returns the SHA-256 digest of `text` in hexadecimal. */
  digestText: (text: string) => Promise<string>;
  createRandomToken: () => Promise<string>;
};
