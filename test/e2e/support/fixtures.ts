import path from "node:path";
import { test as base, expect } from "@playwright/test";
import express from "express";
import { addSamples } from "@/dev/server/samples/add-samples";
import { serveWebApp } from "@/server/platform/web-app";
import { startTestServer, type TestServer } from "../../support/test-server";
import { phoneOn, type Phone } from "./phone";

export { expect };

const EXPORTED_APP = path.resolve("dev/app/.cache/web");

export const test = base.extend<
  { phone: Phone; newPhone(options?: object): Promise<Phone> },
  { server: TestServer }
>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await startTestServer({
        replace: ({ pages }) => ({
          pages: express.Router().use(pages, serveWebApp(EXPORTED_APP)),
        }),
      });
      await addSamples(server);
      await provide(server);
      await server.close();
    },
    { scope: "worker" },
  ],

  /** Opens a browser of its own. An uncaught error in any of them fails the test. */
  async newPhone({ browser, server }, provide) {
    const contexts = [];
    const errors = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on("weberror", (error) => errors.push(error.error().stack));
      return phoneOn(await context.newPage(), server.url);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },

  phone: async ({ newPhone }, provide) => provide(await newPhone()),
});
