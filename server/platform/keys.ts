import {
  createHmac,
  createSecretKey,
  hkdfSync,
  timingSafeEqual,
  type KeyObject,
} from "node:crypto";

/** One secret yields an independent key for each use. */
export function deriveKey(secret: string, use: string): KeyObject {
  return createSecretKey(
    Buffer.from(hkdfSync("sha256", secret, "somogo", use, 32)),
  );
}

/** A keyed hash, for storing what must be recognised but never read back. */
export type Digest = (...parts: unknown[]) => string;

export function createDigest(secret: string): Digest {
  const key = deriveKey(secret, "digest");
  return (...parts) =>
    createHmac("sha256", key).update(JSON.stringify(parts)).digest("base64url");
}

export function isSameSecret(given: string, expected: string): boolean {
  const [left, right] = [Buffer.from(given), Buffer.from(expected)];
  return left.length === right.length && timingSafeEqual(left, right);
}
