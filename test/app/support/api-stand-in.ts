import { AxiosError } from "axios";
import { httpClient } from "@/core/api/http-client";

export const user = {
  id: "u1",
  name: "Aya Kouassi",
  phone: "+2250700000000",
  email: null,
  gender: null,
  country: "FR",
  language: "fr",
  role: "customer",
  balanceXof: 0,
  blockedUserIds: [],
  mutedTopics: [],
  createdAt: "2027-01-05T10:00:00.000Z",
};

export function tokensFor({
  role = "customer",
  expiresInSeconds = 900,
  refreshToken = "refresh-1",
} = {}) {
  const claims = {
    sub: user.id,
    role,
    exp: Math.floor(Date.now() / 1000) + expiresInSeconds,
  };
  return {
    accessToken: `header.${Buffer.from(JSON.stringify(claims)).toString("base64url")}.${refreshToken}`,
    refreshToken,
  };
}

export function refuse(status: number, code: string, message = code) {
  throw new AxiosError(message, "ERR_BAD_REQUEST", undefined, undefined, {
    status,
    data: { code, message },
  });
}

export function dropConnection() {
  throw new AxiosError("Network Error", "ERR_NETWORK");
}

/** Answers calls from a table keyed like `"GET /me"`, and gives the list of calls made. */
export function answerApi(
  answers = {},
  otherwise = () => refuse(404, "not_found"),
) {
  const calls = [];
  httpClient.defaults.adapter = async (request) => {
    const name = `${request.method.toUpperCase()} ${request.url}`;
    calls.push(name);
    const answer = answers[name] ?? otherwise;
    return {
      status: 200,
      headers: {},
      config: request,
      data: typeof answer === "function" ? await answer(request) : answer,
    };
  };
  return calls;
}
