import type { RouteConfig } from "@asteasolutions/zod-to-openapi";
import { z } from "zod";
import {
  IDEMPOTENCY_HEADER,
  noInput,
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
  if (input instanceof z.ZodIntersection)
    return { ...fieldsOf(input._def.left), ...fieldsOf(input._def.right) };
  if (input instanceof z.ZodObject) return input.shape;
  throw new Error("An input that fills a path or a query must be an object");
}

function describeInput({
  method,
  path,
  input,
}: Endpoint): RouteConfig["request"] {
  const asBody = (schema: z.ZodTypeAny): RouteConfig["request"] => ({
    body: { required: true, content: asJson(schema) },
  });
  if (input === noInput) return {};
  if (method !== "GET" && !path.includes(":")) return asBody(input);

  const fields = Object.entries(fieldsOf(input));
  const isInPath = ([name]: [string, unknown]): boolean =>
    path.split("/").includes(`:${name}`);
  const params = z.object(Object.fromEntries(fields.filter(isInPath)));
  const others = fields.filter((field) => !isInPath(field));
  if (others.length === 0) return { params };
  const rest = z.object(Object.fromEntries(others));
  return { params, ...(method === "GET" ? { query: rest } : asBody(rest)) };
}

function describeUpload({ upload }: Endpoint): RouteConfig["request"] {
  if (!upload) return {};
  const file = { type: "string", format: "binary" } as const;
  const content =
    "mediaType" in upload
      ? { [upload.mediaType]: { schema: file } }
      : {
          "multipart/form-data": {
            schema: {
              type: "object" as const,
              properties: Object.fromEntries(
                upload.parts.map((part) => [part, file]),
              ),
              required: upload.parts.slice(0, 1),
            },
          },
        };
  return { body: { required: true, content } };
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
    request: {
      ...describeInput(endpoint),
      ...describeUpload(endpoint),
      headers: endpoint.keyed && idempotencyHeader,
    },
    responses: {
      ...(output === noOutput
        ? { 204: { description: "Done." } }
        : { 200: { description: "Done.", content: asJson(output) } }),
      default: { $ref: "#/components/responses/Refusal" },
    },
  };
}
