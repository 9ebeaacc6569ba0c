import { expect, test } from "vitest";
import {
  endpointNameOf,
  EXAMPLE_NAMES,
  nameOf,
  prepare,
  send,
} from "../support/examples/examples";
import { setScene } from "../support/examples/scene";
import { serveTests } from "../support/serve-tests";

const server = await serveTests();
const scene = await setScene(server);

const declared = Object.values(
  import.meta.glob("../../contract/api/*.contract.ts", { eager: true }),
)
  .flatMap(Object.entries)
  .filter(([name]) => name.endsWith("Endpoints"))
  .flatMap(([, group]) => Object.values(group))
  .map(nameOf)
  .sort();

test("every declared endpoint is served, once", () => {
  expect(server.endpoints.map(nameOf).sort()).toEqual([...new Set(declared)]);
});

test("every declared endpoint has an example", () => {
  expect([...new Set(EXAMPLE_NAMES.map(endpointNameOf))].sort()).toEqual(
    declared,
  );
});

test("every example succeeds, and each private text reaches someone who may read it", async () => {
  let replies = "";
  for (const name of EXAMPLE_NAMES) {
    const { status, bytes } = await send(
      server.port,
      name,
      await prepare(scene, name),
    );
    expect.soft(status, `${name}: ${bytes}`).toBeLessThan(300);
    replies += bytes;
  }
  expect(scene.secrets.filter((text) => !replies.includes(text))).toEqual([]);
});
