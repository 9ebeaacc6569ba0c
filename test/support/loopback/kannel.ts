import express from "express";
import { startLoopback } from "./loopback-server";

const GSM_7 =
  "@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !\"#¤%&'()*+,-./0123456789:;<=>?¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà^{}\\[~]|€";

/** Kannel answers 202 whatever becomes of the accents. */
function asReceived(text: string, charset: string, coding: string) {
  if (coding === "2")
    return charset === "UTF-8" ? text : Buffer.from(text).toString("utf16le");
  return [...text.replaceAll("ç", "Ç")]
    .map((letter) => (GSM_7.includes(letter) ? letter : "?"))
    .join("");
}

/** Kannel's sendsms. `messages` holds what phones would show. */
export async function startKannel() {
  const account = { username: "somogo", password: "p&ss=w+rd é%" };
  const messages = [];
  const routes = express
    .Router()
    .get("/cgi-bin/sendsms", (request, response) => {
      const { username, password, from, to, text, charset, coding, validity } =
        request.query as Record<string, string>;
      if (username !== account.username || password !== account.password)
        return response.status(403).send("Authorization failed for sendsms");
      if (!from || !/^[+\d ]+$/.test(to))
        return response.status(400).send("Sender or receiver missing");
      for (const number of to.trim().split(" ")) {
        const received = asReceived(text, charset, coding);
        messages.push({ from, to: number, text: received, coding, validity });
      }
      response.status(202).send("0: Accepted for delivery");
    });

  const loopback = await startLoopback(routes);
  return Object.assign(loopback, {
    settings: { ...account, url: loopback.url, from: "Somogo" },
    messages,
  });
}
