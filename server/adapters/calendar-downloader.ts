import { create, isAxiosError } from "axios";
import { RequestFilteringHttpsAgent } from "request-filtering-agent";
import { MAX_CALENDAR_BYTES } from "@/contract/api/calendars.contract";
import type { CalendarDownloader } from "../features/calendars/calendar-downloader.interface";

function requireHttps({ protocol }: { protocol?: string }): void {
  if (protocol !== "https:") throw new Error("Only https links are followed");
}

/** The agent checks the address behind each connection, redirects included, and allows only public ones. */
export function createCalendarDownloader(
  httpsAgent = new RequestFilteringHttpsAgent(),
): CalendarDownloader {
  const client = create({
    httpsAgent,
    // A proxy named in the environment would make the connection in the agent's place.
    proxy: false,
    maxRedirects: 3,
    beforeRedirect: requireHttps,
    maxContentLength: MAX_CALENDAR_BYTES,
    responseType: "arraybuffer",
    headers: { Accept: "text/calendar, */*", "User-Agent": "Somogo" },
  });

  return async (url, signal) => {
    requireHttps(URL.parse(url) ?? {});
    try {
      return (await client.get<Buffer>(url, { signal })).data;
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      if (error.message.startsWith("maxContentLength")) return "too_large";
      // The library's error holds the link, which is a secret and must stay out of the log.
      throw new Error(error.message);
    }
  };
}
