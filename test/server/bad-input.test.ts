import fc from "fast-check";
import { expect, test } from "vitest";
import {
  DEVICE_HEADER,
  IDEMPOTENCY_HEADER,
  refusalSchema,
} from "@/contract/endpoint";
import {
  endpointNameOf,
  EXAMPLE_NAMES,
  nameOf,
  prepare,
  send,
} from "../support/examples/examples";
import { setScene } from "../support/examples/scene";
import { loggedErrors } from "../support/logged-errors";
import { serveTests } from "../support/serve-tests";
import {
  declaredFields,
  draw,
  MARKUP,
  valueAt,
  withValue,
  wrongValues,
} from "../support/wrong-values";

const server = await serveTests();
const scene = await setScene(server);

const endpointOf = (name: string) =>
  server.endpoints.find(
    (endpoint) => nameOf(endpoint) === endpointNameOf(name),
  );
const withFields = EXAMPLE_NAMES.filter(
  (name) => declaredFields(endpointOf(name).input).length > 0,
);

/** Fields that are checked together, so that a refusal may name the other one. */
const CHECKED_TOGETHER = [
  ["checkIn", "checkOut"],
  ["first", "last"],
  ["startsAt", "endsAt"],
  ["departDate", "returnDate"],
  ["minPrice", "maxPrice"],
  ["near", "city"],
  ["adults", "children", "infants"],
  ["travellerId", "passportNumber"],
  ["bookingId", "propertyId"],
];

function isNamed(field: string, named: string) {
  const leaves = [field, named].map((path) => path.split(".").at(-1));
  return (
    `${named}.`.startsWith(`${field}.`) ||
    field.startsWith(`${named}.`) ||
    CHECKED_TOGETHER.some((group) =>
      leaves.every((leaf) => group.includes(leaf)),
    )
  );
}

/** A value that passes the contract may still be missing or conflict. One in the path may miss the route. */
function isFairAnswer(name: string, field: string, input, { status, json }) {
  if (status < 300) return true;
  const { data: refusal } = refusalSchema.safeParse(json());
  if (!refusal?.message) return false;
  const missesRoute = input[field] === "" || [400, 404].includes(status);
  if (name.includes(`:${field}`) && missesRoute) return status < 500;
  if (status === 422)
    return Object.keys(refusal.fields ?? {}).some((named) =>
      isNamed(field, named),
    );
  return (
    [401, 404, 409].includes(status) &&
    endpointOf(name).input.safeParse(input).success
  );
}

test.each(withFields)(
  "%s cleans a wrong value, or refuses it by its field's name",
  async (name) => {
    const unfair = [];
    let call = await prepare(scene, name);
    for (const path of declaredFields(endpointOf(name).input)) {
      if (!valueAt(call[1] ?? {}, path.slice(0, -1))) continue;
      const field = path.join(".");
      const isInUrl = name.startsWith("GET") || name.includes(`:${field}`);
      for (const value of wrongValues(
        `${name} ${field}`,
        valueAt(call[1], path),
        isInUrl ? 8000 : 90_000,
      )) {
        const [caller, valid, file] = call;
        const input = withValue(valid, path, value);
        const reply = await send(server.port, name, [caller, input, file]);
        if (!isFairAnswer(name, field, input, reply))
          unfair.push(
            `${field} = ${JSON.stringify(value)?.slice(0, 60)}: ${reply.status} ${reply.bytes}`,
          );
        if (reply.status < 300 && !name.startsWith("GET"))
          call = await prepare(scene, name);
      }
    }
    const { status } = await send(server.port, name, call);
    expect(status, "the refusals have spoiled nothing").toBeLessThan(300);
    expect([...unfair, ...(await loggedErrors(server))]).toEqual([]);
  },
);

test("what those calls stored can be read back, and swept", async () => {
  for (const name of EXAMPLE_NAMES.filter((one) => one.startsWith("GET"))) {
    const { status } = await send(
      server.port,
      name,
      await prepare(scene, name),
    );
    expect.soft(status, name).toBe(200);
  }
  await server.advance({ minutes: 20 });
  expect(await loggedErrors(server)).toEqual([]);
});

test.each([
  "POST /media/photos",
  "POST /media/videos",
  "PUT /host/properties/:id/sync/files/:name",
])("%s takes a damaged file, or refuses it by name", async (name) => {
  const damages = fc.record({
    at: fc.nat(1500),
    byte: fc.nat(255),
    isCut: fc.boolean(),
  });
  for (const { at, byte, isCut } of draw(name, damages, 40)) {
    const [caller, input, { type, bytes }] = await prepare(scene, name);
    const position = at % bytes.length;
    bytes[position] = byte;
    const file = { type, bytes: isCut ? bytes.subarray(0, position) : bytes };
    const { status, json } = await send(server.port, name, [
      caller,
      input,
      file,
    ]);
    if (status !== 200)
      expect([status < 500, Object.keys(json().fields)]).toEqual([
        true,
        ["file"],
      ]);
  }
  expect(await loggedErrors(server)).toEqual([]);
});

test.each([
  "authorization",
  "accept-language",
  "accept-encoding",
  "content-type",
  "content-encoding",
  IDEMPOTENCY_HEADER,
  DEVICE_HEADER,
])("a wrong %s header causes no fault", async (header) => {
  const values = [
    "",
    "gzip",
    "ÿ",
    MARKUP,
    "a".repeat(8000),
    "Bearer e30.e30.",
    "application/json; charset=x",
    "multipart/form-data",
  ];
  for (const name of [
    "POST /auth/verify",
    "POST /payments",
    "POST /esims",
    "POST /media/photos",
    "GET /drops",
  ]) {
    for (const value of values) {
      const { status } = await send(
        server.port,
        name,
        await prepare(scene, name),
        { [header]: value },
      );
      expect.soft(status, `${name}: ${value.slice(0, 40)}`).toBeLessThan(500);
    }
  }
  expect(await loggedErrors(server)).toEqual([]);
});

test("unreadable and oversized requests get a refusal that says why", async () => {
  const { owner } = scene;
  for (const body of ["{", "null", '"text"', "\0"]) {
    const file = { type: "application/json", bytes: Buffer.from(body) };
    const { status, json } = await send(server.port, "POST /auth/code", [
      null,
      {},
      file,
    ]);
    expect([status, json().code]).toEqual([400, "unreadable_request"]);
  }
  expect(
    (await owner.patch("/me", { name: "a".repeat(110_000) })).body.message,
  ).toContain("100 ko");
  expect((await owner.get("/purchases", { limit: 51 })).body.fields).toEqual({
    limit: "Le maximum est 50.",
  });
  expect(
    (await owner.post("/topups", {}, { "accept-language": "en-GB" })).body
      .fields,
  ).toEqual({
    kind: "This field is required.",
    target: "This field is required.",
  });
});
