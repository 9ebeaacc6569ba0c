import { user } from "./api-stand-in";

/** An in-memory socket that signs anyone in and echoes an ack for each message. */
export function memorySocket() {
  let listener;
  const sent = [];
  const receive = (frame) => listener.onFrame(JSON.stringify(frame));
  const replies = { auth: "ready", ping: "pong", "message.send": "ack" };

  function open(opened) {
    listener = opened;
    void Promise.resolve().then(listener.onOpen);
    return {
      close() {},
      send(text) {
        const frame = JSON.parse(text);
        sent.push(frame);
        const message = {
          ...frame,
          id: frame.clientId,
          seq: sent.length,
          senderId: user.id,
          sentAt: new Date().toISOString(),
        };
        void Promise.resolve().then(() =>
          receive({
            type: replies[frame.type],
            clientId: frame.clientId,
            message,
          }),
        );
      },
    };
  }
  return { open, receive, sent };
}
