/** Fetches a link that a host has pasted. It throws when the link does not give a file. */
export type CalendarDownloader = (
  url: string,
  signal: AbortSignal,
) => Promise<Uint8Array | "too_large">;
