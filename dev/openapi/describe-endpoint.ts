import type { RouteConfig } from "@asteasolutions/zod-to-openapi";
import { z } from "zod";
import {
  IDEMPOTENCY_HEADER,
  noOutput,
  type Endpoint,
} from "@/contract/endpoint";

const idempotencyHeader = z.object({
  [IDEMPOTENCY_HEADER]: z
    .string()
    .max(255)
    .optional()
    .describe("A repeat with the same key and body gives the same record."),
});

const asJson = (
  schema: z.ZodTypeAny,
): Record<string, { schema: z.ZodTypeAny }> => ({
  "application/json": { schema },
});

/** The fields that a caller sends, beneath the checks and cleaning that wrap them. */
function fieldsOf(input: z.ZodTypeAny): z.ZodRawShape {
  if (input instanceof z.ZodEffects) return fieldsOf(input.innerType());
  if (input instanceof z.ZodObject) return input.shape;
  throw new Error("An endpoint's input must be an object");
}

function describeRequest({
  method,
  path,
  input,
  keyed,
}: Endpoint): RouteConfig["request"] {
  const fields = Object.entries(fieldsOf(input));
  const isInPath = ([name]: [string, unknown]): boolean =>
    path.split("/").includes(`:${name}`);
  const others = fields.filter((field) => !isInPath(field));
  const rest = z.object(Object.fromEntries(others));
  return {
    params: z.object(Object.fromEntries(fields.filter(isInPath))),
    headers: keyed && idempotencyHeader,
    ...(method === "GET"
      ? { query: rest }
      : others.length > 0 && {
          body: { required: true, content: asJson(rest) },
        }),
  };
}

export function describeEndpoint(
  group: string,
  name: string,
  endpoint: Endpoint,
): RouteConfig {
  const { method, path, access, summary, output } = endpoint;
  return {
    method: method.toLowerCase() as Lowercase<typeof method>,
    path: path.replace(/:(\w+)/g, "{$1}"),
    operationId: `${group}.${name}`,
    tags: [group],
    summary,
    description: access === "staff" ? "For staff only." : undefined,
    security: access === "public" ? [] : undefined,
    request: describeRequest(endpoint),
    responses: {
      ...(output === noOutput
        ? { 204: { description: "Done." } }
        : { 200: { description: "Done.", content: asJson(output) } }),
      default: { $ref: "#/components/responses/Refusal" },
    },
  };
}
