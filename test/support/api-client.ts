import { API_BASE } from "@/contract/endpoint";

/** Calls the API over HTTP and gives `{status, body}`, whatever the status. */
export function apiClient(url: string, headers = async () => ({})) {
  async function send(
    method: string,
    path: string,
    body?: unknown,
    extraHeaders = {},
  ) {
    const response = await fetch(`${url}${API_BASE}${path}`, {
      method,
      headers: {
        "content-type": "application/json",
        ...(await headers()),
        ...extraHeaders,
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return {
      status: response.status,
      body: text ? JSON.parse(text) : undefined,
    };
  }
  const write =
    (method: string) => (path: string, body?: unknown, extraHeaders?: object) =>
      send(method, path, body, extraHeaders);

  return {
    send,
    get: (path: string, query?: object) =>
      send(
        "GET",
        query ? `${path}?${new URLSearchParams({ ...query })}` : path,
      ),
    post: write("POST"),
    put: write("PUT"),
    patch: write("PATCH"),
    delete: write("DELETE"),
  };
}

/** Gives the body of a call that must succeed. */
export async function ok(
  call: ReturnType<ReturnType<typeof apiClient>["send"]>,
) {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`${status} ${JSON.stringify(body)}`);
  return body;
}

export function times<Result>(
  count: number,
  run: (index: number) => Promise<Result>,
) {
  return Promise.all(Array.from({ length: count }, (_, index) => run(index)));
}
