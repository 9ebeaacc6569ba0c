import { ok } from "../api-client";
import { lastCodeSentTo } from "../stays";
import type { TestServer } from "../test-server";
import { newMobile } from "../whatsapp-chat";
import { newEmail, type Examples } from "./scene";

async function proveNumber(server: TestServer, client, path: string) {
  const identifier = newMobile();
  await ok(client.post(path, { identifier }));
  return { identifier, code: await lastCodeSentTo(server, { identifier }) };
}

async function secondIdentifier(server: TestServer) {
  const user = await server.signUp({ identifier: newEmail() });
  return {
    user,
    proof: await proveNumber(server, user, "/me/identifier/code"),
  };
}

const withRefreshToken: Examples[string] = async ({ server }) => {
  const { refreshToken } = await (await server.signUp()).freshTokens();
  return [null, { refreshToken }];
};

export const accountExamples: Examples = {
  "GET /health": () => [null],
  "GET /config": () => [null],
  "POST /auth/code": () => [null, { identifier: newMobile() }],
  "POST /auth/code by e-mail": () => [null, { identifier: newEmail() }],
  "POST /auth/verify": async ({ server }) => [
    null,
    await proveNumber(server, server.api, "/auth/code"),
  ],
  "POST /auth/refresh": withRefreshToken,
  "POST /auth/sign-out": withRefreshToken,
  "GET /me": ({ owner }) => [owner],
  "PATCH /me": async ({ server }) => [
    await server.signUp(),
    {
      name: "Awa Koné",
      country: "CI",
      gender: "female",
      language: "en",
      mutedTopics: ["shop"],
    },
  ],
  "POST /me/identifier/code": ({ owner }) => [
    owner,
    { identifier: newMobile() },
  ],
  async "PUT /me/identifier"({ server }) {
    const { user, proof } = await secondIdentifier(server);
    return [user, proof];
  },
  async "DELETE /me/identifier"({ server }) {
    const { user, proof } = await secondIdentifier(server);
    await ok(user.put("/me/identifier", proof));
    return [user, { method: "email" }];
  },
  "GET /me/deletion": ({ owner }) => [owner],
  "DELETE /me": async ({ server }) => [
    await server.signUp(),
    { confirmation: "SUPPRIMER" },
  ],
  "GET /notifications": ({ owner }) => [owner],
  "GET /notifications/unread": ({ owner }) => [owner],
  "POST /notifications/read": async ({ owner }) => [
    owner,
    { id: (await owner.inbox())[0].id },
  ],
  "PUT /device-token": async ({ server }) => [
    await server.signUp(),
    { token: "a push token", platform: "android" },
  ],
  "GET /whatsapp/link": ({ owner }) => [owner],
  "POST /whatsapp/link-code": ({ owner }) => [owner],
  "DELETE /whatsapp/link": ({ owner }) => [owner],
};
