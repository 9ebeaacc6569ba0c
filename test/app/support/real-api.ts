import { fork } from "node:child_process";
import { once } from "node:events";
import http from "node:http";
import path from "node:path";
import { text } from "node:stream/consumers";
import { API_BASE } from "@/contract/endpoint";
import { httpClient } from "@/core/api/http-client";
import { refuse } from "./api-stand-in";

/** Starts the development server with the lived-in account, and sends the app's calls to it. */
export async function connectToRealApi() {
  const child = fork(path.join(__dirname, "lived-in-server.ts"), {
    execArgv: ["--import", "tsx"],
  });
  const exited = once(child, "exit");
  const [ready] = await Promise.race([once(child, "message"), exited]);
  if (!ready?.url) throw new Error("The lived-in server did not start.");

  const refusals = [];
  // The phone presets have no network of their own.
  async function send(request) {
    const url = httpClient.getUri({
      ...request,
      baseURL: ready.url + API_BASE,
    });
    const [response] = await once(
      http
        .request(url, {
          method: request.method,
          headers: request.headers.toJSON(),
          agent: false,
        })
        .end(request.data),
      "response",
    );
    const data = JSON.parse((await text(response)) || "null");
    if (response.statusCode >= 400) {
      refusals.push(`${request.url}: ${data.message}`);
      refuse(response.statusCode, data.code, data.message);
    }
    return { status: response.statusCode, headers: {}, config: request, data };
  }
  const calls = [];
  httpClient.defaults.adapter = (request) => {
    calls.push(send(request));
    return calls.at(-1);
  };

  return {
    ...ready,
    untilAnswered: () => Promise.allSettled(calls.splice(0)),
    takeRefusals: () => refusals.splice(0),
    async stop() {
      child.disconnect();
      await exited;
    },
  };
}
