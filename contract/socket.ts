import { z } from "zod";
import { API_BASE, refusalSchema } from "./endpoint";

export const SOCKET_PATH = `${API_BASE}/socket`;
export const MAX_FRAME_BYTES = 16 * 1024;
/** The token was missing, expired or revoked: refresh it before reconnecting. */
export const CLOSE_UNAUTHORIZED = 4401;

/** A frame is the JSON of `{type, ...payload}`. */
export interface SocketEvent<Payload extends z.ZodTypeAny = z.ZodTypeAny> {
  type: string;
  payload: Payload;
}

export type PayloadOf<Event extends SocketEvent> = z.output<Event["payload"]>;

export function defineEvent<Payload extends z.ZodTypeAny>(
  type: string,
  payload: Payload,
): SocketEvent<Payload> {
  return { type, payload };
}

export const connectionEvents = {
  /** The client's first frame, so that no token travels in a URL. */
  authenticate: defineEvent("auth", z.object({ accessToken: z.string() })),
  ready: defineEvent("ready", z.object({})),
  /** Apps cannot see protocol pings, so they probe a silent link with this pair. */
  ping: defineEvent("ping", z.object({})),
  pong: defineEvent("pong", z.object({})),
  /** Answers a refused frame, echoing its `clientId` if it had one. */
  refused: defineEvent(
    "error",
    refusalSchema.extend({ clientId: z.string().optional() }),
  ),
};
