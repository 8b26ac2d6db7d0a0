import { fromByteArray } from "base64-js";
import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  getRandomBytesAsync,
} from "expo-crypto";
import type { CryptoService } from "./crypto-service";

const TOKEN_BYTE_COUNT = 16;

export const expoCryptoService: CryptoService = {
  digestText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  createRandomToken: async () =>
    fromByteArray(await getRandomBytesAsync(TOKEN_BYTE_COUNT)),
};
