import type { Fault } from "./loopback-server";

/** Faults after which nobody can tell whether the provider did the work. */
export const OUTAGES: [string, Fault][] = [
  ["a timeout", { hang: true }],
  ["a cut connection", { cut: true }],
  ["a 408", { status: 408 }],
  ["a 429", { status: 429, body: { code: "too-many-requests" } }],
  ["a 500 with a code", { status: 500, body: { code: "insufficient-funds" } }],
  ["a proxy's 502", { status: 502 }],
  ["an empty 503", { status: 503, body: "" }],
];

/** Aborts once the loopback server has the request, so that a timeout needs no waiting. */
export function signalFor(
  { hang }: Fault,
  { requests }: { requests: string[] },
) {
  const controller = new AbortController();
  const seen = requests.length;
  const watch = () =>
    requests.length > seen ? controller.abort() : setTimeout(watch, 5);
  if (hang) watch();
  return controller.signal;
}

export const patiently = new AbortController().signal;
