export interface SocketListener {
  onOpen(): void;
  onFrame(frame: string): void;
  onClose(code: number): void;
}

export interface Socket {
  send(frame: string): void;
  close(): void;
}

/** Makes one attempt to connect. Signing in and reconnecting are the caller's job. */
export type OpenSocket = (listener: SocketListener) => Socket;
