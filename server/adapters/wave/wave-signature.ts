import { createHmac } from "node:crypto";
import { getUnixTime } from "date-fns/getUnixTime";
import { isSameSecret } from "@/server/platform/keys";

export const SIGNATURE_HEADER = "wave-signature";
const REPLAY_WINDOW_SECONDS = 5 * 60;

function digestOf(secret: string, time: string, body: string | Buffer): string {
  return createHmac("sha256", secret).update(time).update(body).digest("hex");
}

export function signForWave(secret: string, body: string, now: Date): string {
  const time = String(getUnixTime(now));
  return `t=${time},v1=${digestOf(secret, time, body)}`;
}

/** While a secret is being replaced, there are several of them and several signatures. */
export function isSignedByWave(
  header: string,
  body: Buffer,
  secrets: string[],
  now: Date,
): boolean {
  const parts = header.split(",").map((part) => part.trim().split("="));
  const valuesOf = (wanted: string): string[] =>
    parts.flatMap(([name, value = ""]) => (name === wanted ? [value] : []));

  const [time = ""] = valuesOf("t");
  const isFresh =
    Math.abs(getUnixTime(now) - Number(time)) <= REPLAY_WINDOW_SECONDS;
  return (
    isFresh &&
    secrets.some((secret) => {
      const expected = digestOf(secret, time, body);
      return valuesOf("v1").some((given) => isSameSecret(given, expected));
    })
  );
}
