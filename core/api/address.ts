/** A web build without the setting talks to the server that served it. */
export const SERVER_URL: string =
  process.env.EXPO_PUBLIC_API_URL || (globalThis.location?.origin ?? "");
