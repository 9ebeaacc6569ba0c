import { afterAll, afterEach, expect } from "vitest";
import { ledgerDifferences } from "./books";
import { startTestServer } from "./test-server";

/** One server for a test file. After each test, the ledger must agree with everything else. */
export async function serveTests(
  options?: Parameters<typeof startTestServer>[0],
) {
  const server = await startTestServer(options);
  afterEach(async () => {
    await server.untilIdle();
    expect(await ledgerDifferences(server.db)).toEqual([]);
  });
  afterAll(() => server.close());
  return server;
}
