import { once } from "node:events";
import type { AddressInfo } from "node:net";
import express from "express";

/** `after` faults strike once the provider has done the work, so only its reply is lost. */
export interface Fault {
  after?: boolean;
  /** Answers this instead. With no body, the request is quoted back, as some proxies do. */
  status?: number;
  body?: string | object;
  hang?: boolean;
  cut?: boolean;
  delayMs?: number;
}

function play(fault: Fault, request, response, carryOn: () => void) {
  if (fault.hang) return;
  if (fault.cut) return request.socket.destroy();
  if (!fault.status) return setTimeout(carryOn, fault.delayMs);
  const quoted = `${request.originalUrl} ${JSON.stringify(request.headers)} ${request.body}`;
  response.status(fault.status).send(fault.body ?? quoted);
}

/** Serves a provider's routes on this machine, notes each request, and plays faults on demand. */
export async function startLoopback(routes: express.Router) {
  const planned: { path: RegExp; fault: Fault }[] = [];
  const app = express()
    .use(express.text({ type: () => true }), (request, response, next) => {
      loopback.requests.push(`${request.method} ${request.path}`);
      const index = planned.findIndex(({ path }) => path.test(request.path));
      const fault =
        index >= 0 ? planned.splice(index, 1)[0].fault : loopback.pickFault();
      if (!fault) return next();
      if (!fault.after) return void play(fault, request, response, next);

      const send = response.send;
      response.send = (body) => {
        response.send = send;
        play(fault, request, response, () => response.send(body));
        return response;
      };
      next();
    })
    .use(routes);
  const server = app.listen(0, "127.0.0.1");
  await once(server, "listening");

  const loopback = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests: [] as string[],
    /** Applies to the next request whose path matches. */
    failNext: (path: RegExp, fault: Fault) => planned.push({ path, fault }),
    pickFault: (): Fault | undefined => undefined,
    close: () => server.close().closeAllConnections(),
  };
  return loopback;
}

/** A call that a provider owes to Somogo. */
export interface OutgoingWebhook {
  path: string;
  body: string;
  headers?(): Record<string, string>;
}

export async function deliver(
  serverUrl: string,
  { path, body, headers }: OutgoingWebhook,
) {
  const response = await fetch(serverUrl + path, {
    method: "POST",
    headers: { "content-type": "application/json", ...headers?.() },
    body,
  });
  await response.text();
  return response.status;
}
