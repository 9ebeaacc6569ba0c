import { getRandomValues } from "expo-crypto";

/** 128 random bits. Unlike `randomUUID`, it also works on a page served without https. */
export function randomKey(): string {
  return Array.from(getRandomValues(new Uint32Array(4)), (word) =>
    word.toString(36),
  ).join("-");
}
