import { topUpEndpoints } from "@/contract/api/topups.contract";
import { userEndpoints } from "@/contract/api/users.contract";
import { OfflineError } from "@/core/api/api-error";
import { callApi } from "@/core/api/call-api";
import {
  restoreSession,
  saveTokens,
  useSessionStore,
} from "@/core/auth/session.store";
import {
  answerApi,
  dropConnection,
  refuse,
  tokensFor,
  user,
} from "./support/api-stand-in";

const renewed = tokensFor({ refreshToken: "refresh-2" });
const me = ({ headers }) =>
  headers.Authorization === `Bearer ${renewed.accessToken}`
    ? user
    : refuse(401, "unauthorized");
const threeCalls = () =>
  Promise.allSettled([1, 2, 3].map(() => callApi(userEndpoints.me, {})));

beforeEach(async () => {
  await saveTokens(tokensFor());
  await restoreSession();
});

test("three calls that get a 401 together share one refresh", async () => {
  const calls = answerApi({ "GET /me": me, "POST /auth/refresh": renewed });
  expect(await threeCalls()).toEqual(
    Array(3).fill({ status: "fulfilled", value: user }),
  );
  expect(calls.sort()).toEqual([
    ...Array(6).fill("GET /me"),
    "POST /auth/refresh",
  ]);
});

test("a refused refresh is tried once, fails the waiting calls and signs out", async () => {
  const calls = answerApi({
    "GET /me": me,
    "POST /auth/refresh": () => refuse(401, "unauthorized"),
  });
  expect((await threeCalls()).map(({ status }) => status)).toEqual(
    Array(3).fill("rejected"),
  );
  expect(calls).toHaveLength(4);
  expect(useSessionStore.getState().session).toBeUndefined();
});

test("a refresh lost to the network keeps the user signed in", async () => {
  answerApi({ "GET /me": me, "POST /auth/refresh": dropConnection });
  await expect(callApi(userEndpoints.me, {})).rejects.toBeInstanceOf(
    OfflineError,
  );
  expect(useSessionStore.getState().session.refreshToken).toBe("refresh-1");
});

test("a write keeps its key across a restart until it is answered", async () => {
  const keys = [];
  answerApi({
    "POST /topups": ({ headers }) =>
      keys.push(headers["Idempotency-Key"]) === 1 ? dropConnection() : {},
  });
  const reserve = () =>
    callApi(topUpEndpoints.create, {
      kind: "airtime",
      target: "0700000000",
      amount: 500,
    });

  await expect(reserve()).rejects.toBeInstanceOf(OfflineError);
  await restoreSession();
  await reserve();
  await reserve();
  expect(keys[1]).toBe(keys[0]);
  expect(keys[2]).not.toBe(keys[0]);
});
