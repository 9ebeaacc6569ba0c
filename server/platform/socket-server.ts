import type { Server } from "node:http";
import { WebSocket, WebSocketServer, type RawData } from "ws";
import { z } from "zod";
import {
  CLOSE_UNAUTHORIZED,
  connectionEvents,
  MAX_FRAME_BYTES,
  SOCKET_PATH,
  type PayloadOf,
  type SocketEvent,
} from "@/contract/socket";
import type { Authenticate } from "./api-router";
import type { Platform } from "./platform.interface";
import { parseInput, Refusal } from "./refusal";
import type { Caller } from "./route";
import { toFrame } from "./socket-hub";

const HEARTBEAT_MS = 30_000;
const AUTHENTICATE_WITHIN_MS = 15_000;
const CLOSE_FAULT = 1011;

export interface SocketCall<Event extends SocketEvent> {
  user: Caller;
  payload: PayloadOf<Event>;
  reply<Reply extends SocketEvent>(
    event: Reply,
    payload: PayloadOf<Reply>,
  ): void;
}

export interface SocketHandler {
  event: SocketEvent;
  handle(call: SocketCall<SocketEvent>): Promise<void> | void;
}

/** One socket's frames are handled one at a time, in the order sent. */
export function onSocketEvent<Event extends SocketEvent>(
  event: Event,
  handle: (call: SocketCall<Event>) => Promise<void> | void,
): SocketHandler {
  return { event, handle };
}

const frameSchema = z.object({ type: z.string() }).passthrough();
type Frame = z.infer<typeof frameSchema>;

function readFrame(data: RawData): Frame {
  try {
    return frameSchema.parse(JSON.parse(data.toString()));
  } catch {
    return { type: "" };
  }
}

const answerPing = onSocketEvent(connectionEvents.ping, ({ reply }) =>
  reply(connectionEvents.pong, {}),
);

/** Gives a function that closes every socket. */
export function serveSockets(
  { sockets, log }: Platform,
  server: Server,
  authenticate: Authenticate,
  featureHandlers: SocketHandler[],
): () => void {
  const handlers = new Map(
    [answerPing, ...featureHandlers].map((handler) => [
      handler.event.type,
      handler,
    ]),
  );
  const socketServer = new WebSocketServer({
    server,
    path: SOCKET_PATH,
    maxPayload: MAX_FRAME_BYTES,
  });
  const unanswered = new WeakSet<WebSocket>();
  // These repeat the HTTP server's own errors, which `listen` reports.
  socketServer.on("error", () => null);

  socketServer.on("connection", (socket) => {
    let user: Caller | undefined;
    let turn = Promise.resolve();
    let waiting = 0;
    const impatience = setTimeout(
      () => socket.terminate(),
      AUTHENTICATE_WITHIN_MS,
    );
    const reply: SocketCall<SocketEvent>["reply"] = (event, payload) =>
      socket.send(toFrame(event, payload));

    async function admit(frame: Frame): Promise<void> {
      const { accessToken } = parseInput(
        connectionEvents.authenticate.payload,
        frame,
        "fr",
      );
      user = await authenticate(accessToken);
      if (socket.readyState !== WebSocket.OPEN) return;
      clearTimeout(impatience);
      sockets.join(user.id, socket);
      reply(connectionEvents.ready, {});
    }

    async function dispatch(frame: Frame): Promise<void> {
      if (socket.readyState !== WebSocket.OPEN) return;
      if (!user) return admit(frame);
      const handler = handlers.get(frame.type);
      if (!handler) {
        throw new Refusal(400, "unknown_event", {
          fr: "Ce message est illisible.",
          en: "This frame cannot be read.",
        });
      }
      await handler.handle({
        user,
        reply,
        payload: parseInput(handler.event.payload, frame, user.language),
      });
    }

    function answerFailure(err: unknown, { clientId }: Frame): void {
      if (!(err instanceof Refusal)) {
        log.error({ err }, "socket frame failed");
        // The client reconnects and resends, which keeps its frames in order.
        socket.close(CLOSE_FAULT);
      } else if (user)
        reply(connectionEvents.refused, {
          ...err.toBody(user.language),
          clientId: typeof clientId === "string" ? clientId : undefined,
        });
      else socket.close(CLOSE_UNAUTHORIZED);
    }

    socket.on("message", (data) => {
      const frame = readFrame(data);
      // Reading pauses while frames wait, so a flood cannot fill the memory.
      if (++waiting > 1) socket.pause();
      turn = turn
        .then(() => dispatch(frame))
        .catch((err: unknown) => answerFailure(err, frame))
        .finally(() => --waiting === 0 && socket.resume());
    });
    socket.on("pong", () => unanswered.delete(socket));
    socket.on("error", (err) => log.debug({ err }, "socket dropped"));
    socket.on("close", () => clearTimeout(impatience));
  });

  const heartbeat = setInterval(() => {
    for (const socket of socketServer.clients) {
      if (unanswered.has(socket)) socket.terminate();
      unanswered.add(socket);
      socket.ping();
    }
  }, HEARTBEAT_MS);

  return () => {
    clearInterval(heartbeat);
    for (const socket of socketServer.clients) socket.terminate();
    socketServer.close();
  };
}
