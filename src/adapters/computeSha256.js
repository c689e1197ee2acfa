import { CryptoDigestAlgorithm, digest } from "expo-crypto";

export async function computeSha256(bytes) {
  return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
}
