import type { Logger } from "pino";
import type { WebSocket } from "ws";
import {
  CLOSE_UNAUTHORIZED,
  type PayloadOf,
  type SocketEvent,
} from "@/contract/socket";
import { openBroadcast } from "./broadcast";
import type { Database } from "./database";

const CLOSE_TRY_AGAIN = 1013;

/** Reaches a user's open sockets, on whichever process they are. */
export interface SocketHub {
  /** Best effort: store first, and let a client that missed it catch up over REST. */
  publish<Event extends SocketEvent>(
    userId: string,
    event: Event,
    payload: PayloadOf<Event>,
  ): void;
  /** Makes each of the user's sockets authenticate again. */
  disconnect(userId: string): void;
  join(userId: string, socket: WebSocket): void;
  close(): Promise<void>;
}

export function toFrame<Event extends SocketEvent>(
  event: Event,
  payload: PayloadOf<Event>,
): string {
  return JSON.stringify({ type: event.type, ...event.payload.parse(payload) });
}

export async function openSocketHub(
  db: Database,
  databaseUrl: string,
  log: Logger,
): Promise<SocketHub> {
  const socketsByUser = new Map<string, Set<WebSocket>>();

  const broadcast = await openBroadcast<{ userId: string; frame?: string }>(
    db,
    databaseUrl,
    log,
    {
      onMessage({ userId, frame }) {
        for (const socket of socketsByUser.get(userId) ?? []) {
          if (frame) socket.send(frame);
          else socket.close(CLOSE_UNAUTHORIZED);
        }
      },
      onGap() {
        for (const sockets of socketsByUser.values()) {
          for (const socket of sockets) socket.close(CLOSE_TRY_AGAIN);
        }
      },
    },
  );

  return {
    publish: (userId, event, payload) =>
      broadcast.send({ userId, frame: toFrame(event, payload) }),
    disconnect: (userId) => broadcast.send({ userId }),
    join(userId, socket) {
      const sockets = socketsByUser.get(userId) ?? new Set();
      socketsByUser.set(userId, sockets.add(socket));
      socket.once("close", () => {
        sockets.delete(socket);
        if (sockets.size === 0) socketsByUser.delete(userId);
      });
    },
    close: broadcast.close,
  };
}
