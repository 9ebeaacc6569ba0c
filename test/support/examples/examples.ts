import { call } from "../../bench/support/load";
import { accountExamples } from "./account.examples";
import { chatExamples } from "./chat.examples";
import { deskExamples } from "./desk.examples";
import { familyExamples } from "./family.examples";
import { hostingExamples } from "./hosting.examples";
import { moneyExamples } from "./money.examples";
import type { Call, Examples, Scene } from "./scene";
import { shopExamples } from "./shop.examples";
import { travelExamples } from "./travel.examples";

/** A valid call for every endpoint, named by its method and path. Words after the path mark a second shape of input. */
const EXAMPLES: Examples = {
  ...accountExamples,
  ...moneyExamples,
  ...familyExamples,
  ...shopExamples,
  ...hostingExamples,
  ...travelExamples,
  ...chatExamples,
  ...deskExamples,
};

export const EXAMPLE_NAMES = Object.keys(EXAMPLES);

export const nameOf = ({ method, path }) => `${method} ${path}`;
export const endpointNameOf = (example: string) =>
  example.split(" ", 2).join(" ");

/** Makes the records that an example needs. No earlier call counts towards a rate limit. */
export async function prepare(scene: Scene, name: string) {
  await scene.server.forgetRateLimits();
  return EXAMPLES[name](scene);
}

/** `encodeURIComponent` throws on half an emoji, which a careless client sends as these bytes. */
export const encodeForUrl = (value: unknown) =>
  (typeof value === "object" ? JSON.stringify(value) : String(value))
    .split(/\p{Cs}/u)
    .map(encodeURIComponent)
    .join("%ED%A0%BD");

/** Puts each field where it travels: in the path, the query or the body. */
export async function send(
  port: number,
  name: string,
  [caller, input, file]: Call,
  headers = {},
) {
  const [method, pattern] = name.split(" ");
  const rest = { ...input };
  const path = pattern.replace(/:(\w+)/g, (_, field) => {
    delete rest[field];
    return encodeForUrl(input[field]);
  });
  const token = (await caller?.freshTokens())?.accessToken;
  if (method !== "GET") {
    return call(port, method, path, {
      token,
      body: file?.bytes ?? rest,
      headers: { ...(file && { "content-type": file.type }), ...headers },
    });
  }
  const query = Object.entries(rest).flatMap(([field, value]) =>
    value === undefined
      ? []
      : [value].flat().map((one) => `${field}=${encodeForUrl(one)}`),
  );
  return call(port, method, `${path}?${query.join("&")}`, { token, headers });
}
