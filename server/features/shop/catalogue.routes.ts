import { promisify } from "node:util";
import { gzip } from "node:zlib";
import { dropEndpoints, type ListedDrop } from "@/contract/api/drops.contract";
import type { Page } from "@/contract/page";
import type { Platform } from "@/server/platform/platform.interface";
import { found } from "@/server/platform/refusal";
import { route, type Route } from "@/server/platform/route";
import { shareRead } from "@/server/platform/shared-read";
import { findProductPage, listCurrentDrops } from "./catalogue.queries";

interface EncodedCatalogue {
  page: Page<ListedDrop>;
  json: Buffer;
  zipped: Buffer;
}

export function catalogueRoutes({ db, clock }: Platform): Route[] {
  let last: EncodedCatalogue | undefined;

  // Everyone gets the same answer, so a crowd shares the query, the JSON and its compression.
  const readCatalogue = shareRead(async () => {
    const items = await listCurrentDrops(db, clock.now());
    const page = { items, nextCursor: null };
    const json = Buffer.from(JSON.stringify(page));
    if (!last?.json.equals(json))
      last = { page, json, zipped: await promisify(gzip)(json) };
    return last;
  });

  return [
    route(dropEndpoints.list, async ({ request, response }) => {
      const { page, json, zipped } = await readCatalogue();
      response.type("json").vary("Accept-Encoding");
      if (request.acceptsEncodings("gzip"))
        response.setHeader("Content-Encoding", "gzip").send(zipped);
      else response.send(json);
      return page;
    }),
    route(dropEndpoints.product, async ({ input }) =>
      found(await findProductPage(db, input.id, clock.now())),
    ),
  ];
}
