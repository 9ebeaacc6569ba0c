import type { TestServer } from "./test-server";

/** What was logged as an error since the last look, once the jobs under way have ended. */
export async function loggedErrors(server: TestServer): Promise<string[]> {
  await server.untilIdle();
  return server.logLines
    .splice(0)
    .map((line) => JSON.parse(line))
    .filter(({ level }) => level >= 50)
    .map(({ msg, err }) => [msg, err?.message].filter(Boolean).join(": "));
}
