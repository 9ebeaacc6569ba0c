import type { SmsSender } from "../platform/messaging.interface";
import { callOutside, unexpectedReply } from "./outside-http";

interface KannelSettings {
  url: string;
  username: string;
  password: string;
  /** The sender's name or number, as agreed with the mobile operator. */
  from: string;
}

/** What Kannel carries unchanged in GSM-7. It would turn "ô" into "?" and "ç" into "Ç". */
const FITS_GSM_7 = /^[\n -_a-~éèàùÉÇ€]*$/;
const CODINGS = { gsm7: "0", ucs2: "2" };

export function createKannelSms({
  url,
  ...account
}: KannelSettings): SmsSender {
  return {
    async send({ to, text, validMinutes }, signal) {
      const query = new URLSearchParams({
        ...account,
        to,
        text,
        charset: "UTF-8",
        // UCS-2 fits under half as much in each paid message, so it is used only when needed.
        coding: FITS_GSM_7.test(text) ? CODINGS.gsm7 : CODINGS.ucs2,
      });
      if (validMinutes) query.set("validity", String(validMinutes));
      const reply = await callOutside(`${url}/cgi-bin/sendsms?${query}`, {
        signal,
      });
      if (reply.status !== 202) throw unexpectedReply("Kannel", reply);
    },
  };
}
