import { SOCKET_PATH } from "@/contract/socket";
import type { OpenSocket } from "../interfaces/socket.interface";
import { SERVER_URL } from "./address";

export const openWebSocket: OpenSocket = (listener) => {
  const socket = new WebSocket(
    `${SERVER_URL.replace(/^http/, "ws")}${SOCKET_PATH}`,
  );
  socket.onopen = listener.onOpen;
  socket.onmessage = ({ data }) => listener.onFrame(data);
  socket.onclose = ({ code }) => listener.onClose(code);
  return socket;
};
