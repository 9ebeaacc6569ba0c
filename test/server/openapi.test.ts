import { expect, test } from "vitest";
import { openApiJson } from "@/dev/openapi/document";
import { serveTests } from "../support/serve-tests";

const server = await serveTests();
const { paths, components } = JSON.parse(await openApiJson());

test("the reference lists exactly the endpoints that are served", () => {
  const documented = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      (method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ":$1")}`,
    ),
  );
  const served = server.endpoints.map(
    ({ method, path }) => `${method} ${path}`,
  );
  expect(documented.sort()).toEqual(served.sort());
});

test("each field is documented where it travels", () => {
  const places = ({ parameters }) =>
    parameters.map((parameter) => `${parameter.in} ${parameter.name}`);
  expect(places(paths["/payments/{id}"].get)).toEqual(["path id"]);
  expect(places(paths["/topups"].get)).toEqual(["query cursor", "query limit"]);

  const pay = paths["/payments"].post;
  expect(places(pay)).toEqual(["header Idempotency-Key"]);
  expect(pay.requestBody.content["application/json"].schema.required).toEqual([
    "method",
    "amount",
    "purpose",
    "targetId",
  ]);
  expect(pay.responses[200].content["application/json"].schema).toEqual({
    $ref: "#/components/schemas/Payment",
  });
  expect(components.schemas.Payment.required).toContain("checkoutUrl");
  expect(paths["/auth/code"].post.security).toEqual([]);
});

test("an upload's body is described", () => {
  const video =
    paths["/media/videos"].post.requestBody.content["multipart/form-data"]
      .schema;
  expect(Object.keys(video.properties)).toEqual(["file", "poster"]);
  expect(video.required).toEqual(["file"]);
  expect(
    paths["/host/properties/{id}/sync/files/{name}"].put.requestBody.content,
  ).toHaveProperty("text/calendar");
});
