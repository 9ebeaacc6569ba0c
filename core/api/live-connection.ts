import { focusManager, onlineManager } from "@tanstack/react-query";
import {
  CLOSE_UNAUTHORIZED,
  connectionEvents,
  type PayloadOf,
  type SocketEvent,
} from "@/contract/socket";
import type { OpenSocket, Socket } from "../interfaces/socket.interface";
import { currentAccessToken } from "./http-client";

const MAX_BACK_OFF_MS = 30_000;
const SILENCE_MS = 20_000;

const subscriptions = new Set<{
  type: string;
  listen(payload: unknown): void;
}>();
let readySocket: Socket | undefined;

/** `connectionEvents.ready` comes after each reconnection: the moment to catch up over REST. */
export function onLiveEvent<Event extends SocketEvent>(
  event: Event,
  listen: (payload: PayloadOf<Event>) => void,
): () => void {
  const subscription = { type: event.type, listen };
  subscriptions.add(subscription);
  return () => void subscriptions.delete(subscription);
}

/** Gives false when there is no connection. Nothing is queued. */
export function sendLiveEvent<Event extends SocketEvent>(
  event: Event,
  payload: PayloadOf<Event>,
  socket = readySocket,
): boolean {
  socket?.send(JSON.stringify({ type: event.type, ...payload }));
  return socket !== undefined;
}

/** Keeps a signed-in socket open until the function that it gives is called. */
export function keepConnected(openSocket: OpenSocket): () => void {
  let socket: Socket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let rejectedToken: string | undefined;

  function after(delayMs: number, act: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(act, delayMs);
  }

  function drop(): void {
    const dropped = socket;
    clearTimeout(timer);
    socket = readySocket = undefined;
    dropped?.close();
  }

  function reconnectLater(): void {
    drop();
    // Jitter spreads out the phones that a restarted server dropped together.
    after(
      Math.min(500 * 2 ** failures++, MAX_BACK_OFF_MS) *
        (0.5 + Math.random() / 2),
      connect,
    );
  }

  /** A weak network can lose a socket without closing it. */
  function probe(): void {
    after(SILENCE_MS / 2, reconnectLater);
    sendLiveEvent(connectionEvents.ping, {});
  }

  function connect(): void {
    let accessToken: string | undefined;
    after(SILENCE_MS, reconnectLater);
    const opened = openSocket({
      async onOpen() {
        accessToken = await currentAccessToken(rejectedToken).catch(
          () => undefined,
        );
        if (socket !== opened) return;
        if (accessToken)
          sendLiveEvent(connectionEvents.authenticate, { accessToken }, opened);
        else reconnectLater();
      },
      onFrame(frame) {
        if (socket !== opened) return;
        after(SILENCE_MS, probe);
        const { type, ...payload } = JSON.parse(frame);
        if (type === connectionEvents.ready.type) {
          readySocket = opened;
          failures = 0;
        }
        for (const subscription of [...subscriptions]) {
          if (subscription.type === type) subscription.listen(payload);
        }
      },
      onClose(code) {
        if (socket !== opened) return;
        if (code === CLOSE_UNAUTHORIZED) rejectedToken = accessToken;
        reconnectLater();
      },
    });
    socket = opened;
  }

  function wake(isBack: boolean): void {
    if (isBack && readySocket) probe();
    else if (isBack && !socket) connect();
  }

  connect();
  const stops = [
    onlineManager.subscribe(wake),
    focusManager.subscribe(wake),
    drop,
  ];
  return () => stops.forEach((stop) => stop());
}
