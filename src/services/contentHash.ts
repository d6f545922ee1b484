import { CryptoDigestAlgorithm, digest } from "expo-crypto";

const NAME_BYTES = 10;

/** A name that only these bytes have, so that a stored file never changes under its key. */
export async function contentHash(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes), 0, NAME_BYTES);
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, "0")).join("");
}
