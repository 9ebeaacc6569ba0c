import { getRandomValues } from "expo-crypto";

/** A browser offers `randomUUID` only on a page served with https. */
export function randomUuid(): string {
  const digits = getRandomValues(new Uint8Array(36));
  return "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(
    /x/g,
    (_, index: number) => ((digits[index] ?? 0) % 16).toString(16),
  );
}
