import { once } from "node:events";
import { WebSocket } from "ws";
import { SOCKET_PATH } from "@/contract/socket";

/** Opens a socket, sends the token, and keeps every frame that arrives. */
export async function openSocket(url: string, accessToken: string) {
  const socket = new WebSocket(`${url}${SOCKET_PATH}`);
  const frames = [];
  socket.on("message", (data) => frames.push(JSON.parse(String(data))));
  const closed = new Promise((resolve) => socket.once("close", resolve));
  const send = (frame: object) => socket.send(JSON.stringify(frame));

  await once(socket, "open");
  send({ type: "auth", accessToken });
  await Promise.race([once(socket, "message"), closed]);
  return {
    socket,
    send,
    closed,
    received: (type: string) => frames.filter((frame) => frame.type === type),
  };
}
