import { readdir } from "node:fs/promises";
import path from "node:path";
import { pathToFileURL } from "node:url";
import {
  extendZodWithOpenApi,
  OpenApiGeneratorV31,
  OpenAPIRegistry,
} from "@asteasolutions/zod-to-openapi";
import { z } from "zod";
import { API_BASE, refusalSchema, type Endpoint } from "@/contract/endpoint";
import { version } from "@/package.json";
import { describeEndpoint } from "./describe-endpoint";

extendZodWithOpenApi(z);

const CONTRACTS = path.resolve("contract/api");
const DESCRIPTION =
  "Generated from contract/ by `npm run openapi`. Amounts are whole XOF, instants are ISO 8601 and days are " +
  "YYYY-MM-DD. Texts follow Accept-Language (fr or en), then the user's language. A list gives `nextCursor`, " +
  "to be sent back as `cursor`. Typed text is cleaned before it is checked, so a field may have limits that " +
  "its schema does not show: a 422 names them.";

async function contractExports(): Promise<[string, unknown][]> {
  const files = (await readdir(CONTRACTS)).sort();
  const modules: object[] = await Promise.all(
    files.map((file) => import(pathToFileURL(path.join(CONTRACTS, file)).href)),
  );
  return modules.flatMap(Object.entries);
}

/** Writes each named schema once, and a reference wherever else it occurs. */
function withReferences(document: object, schemas: object): string {
  const names = new Map(
    Object.entries(schemas).map(([name, schema]) => [
      JSON.stringify(schema),
      name,
    ]),
  );
  function refer(this: unknown, _key: string, value: unknown): unknown {
    const name = this !== schemas && names.get(JSON.stringify(value));
    return name ? { $ref: `#/components/schemas/${name}` } : value;
  }
  return `${JSON.stringify(document, refer, 2)}\n`;
}

/** Takes every `…Endpoints` export of the contract, and names every `…Schema` that is an object. */
export async function openApiJson(): Promise<string> {
  const registry = new OpenAPIRegistry();
  registry.register("Refusal", refusalSchema);
  registry.registerComponent("responses", "Refusal", {
    description:
      "A refusal (4xx) or a fault (5xx), with a message for the user.",
    content: {
      "application/json": { schema: { $ref: "#/components/schemas/Refusal" } },
    },
  });
  registry.registerComponent("securitySchemes", "accessToken", {
    type: "http",
    scheme: "bearer",
    bearerFormat: "JWT",
  });

  for (const [name, value] of await contractExports()) {
    if (name.endsWith("Schema") && value instanceof z.ZodObject) {
      const title = name.charAt(0).toUpperCase() + name.slice(1);
      registry.register(title.replace(/Schema$/, ""), value);
    } else if (name.endsWith("Endpoints")) {
      const group = name.replace(/Endpoints$/, "");
      for (const entry of Object.entries(value as Record<string, Endpoint>))
        registry.registerPath(describeEndpoint(group, ...entry));
    }
  }

  const document = new OpenApiGeneratorV31(
    registry.definitions,
  ).generateDocument({
    openapi: "3.1.0",
    info: { title: "Somogo", version, description: DESCRIPTION },
    servers: [{ url: API_BASE }],
    security: [{ accessToken: [] }],
  });
  return withReferences(document, document.components?.schemas ?? {});
}
