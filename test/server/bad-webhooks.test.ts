import { afterAll, expect, test } from "vitest";
import { postToWebhook, tappedRow } from "@/dev/server/stand-ins/whatsapp";
import { createOrangePayments } from "@/server/adapters/orange-money/orange-payments";
import { createWavePayments } from "@/server/adapters/wave/wave-payments";
import { encodeForUrl } from "../support/examples/examples";
import { saveRelative } from "../support/family";
import { loggedErrors } from "../support/logged-errors";
import { startOrangeMoney } from "../support/loopback/orange-money";
import { startWave } from "../support/loopback/wave";
import { serveTests } from "../support/serve-tests";
import { reserveTopUp } from "../support/topups";
import { chatWith } from "../support/whatsapp-chat";
import {
  fieldsIn,
  valueAt,
  withValue,
  wrongValues,
} from "../support/wrong-values";

const [wave, orange] = [await startWave(), await startOrangeMoney()];
afterAll(wave.close);
afterAll(orange.close);
const server = await serveTests({
  publicUrl: "https://somogo.test",
  replace: ({ clock }) => ({
    paymentProviders: {
      wave: createWavePayments(wave.settings, clock),
      orange_money: createOrangePayments(orange.settings, clock),
    },
  }),
});
const user = await server.signUp();
const newCheckout = async (method: string) =>
  (await user.startPayment(await reserveTopUp(user), method)).providerRef;

async function post(path: string, body: string, headers = {}) {
  const response = await fetch(server.url + path, {
    method: "POST",
    body,
    headers,
  });
  await response.text();
  return response.status;
}

/** Sends a valid event, then new ones with one wrong value each. Gives the faults. */
async function faultsFrom(
  newEvent: () => object,
  deliver: (event) => Promise<number>,
) {
  const faults = [];
  expect(await deliver(newEvent())).toBe(200);
  for (const path of fieldsIn(newEvent())) {
    for (const value of wrongValues(
      path.join("."),
      valueAt(newEvent(), path),
      8000,
    )) {
      const status = await deliver(withValue(newEvent(), path, value));
      if (status >= 500)
        faults.push(
          `${path.join(".")} = ${JSON.stringify(value)?.slice(0, 60)}: ${status}`,
        );
    }
  }
  return [...faults, ...new Set(await loggedErrors(server))];
}

function postAsWave(event: object) {
  const body = JSON.stringify(event);
  return post("/api/v1/webhooks/wave", body, {
    "wave-signature": wave.sign(body),
  });
}

test("Wave: a signed event with a wrong value raises only the alarm for a wrong sum", async () => {
  const { type, data } = JSON.parse(wave.pay(await newCheckout("wave")).body);
  expect(await faultsFrom(() => ({ type, data }), postAsWave)).toEqual([
    "webhook with the wrong amount or currency",
  ]);
  const declined = JSON.parse(wave.decline(await newCheckout("wave")).body);
  expect(await faultsFrom(() => declined, postAsWave)).toEqual([]);
});

test("Orange Money: a wrong value in a notification or its address causes no fault", async () => {
  const { path, body } = orange.pay(await newCheckout("orange_money"));
  const paymentId = path.split("/").at(-1);
  const faults = await faultsFrom(
    () => ({ paymentId, ...JSON.parse(body) }),
    (event) =>
      post(
        path.replace(paymentId, () => encodeForUrl(event.paymentId)),
        JSON.stringify(event),
      ),
  );
  expect(faults).toEqual([]);
});

const chat = chatWith(server);
await chat.linkTo(user);
const relative = await saveRelative(server, user);
await relative.join();

async function postAsWhatsApp(value: object) {
  await server.forgetRateLimits();
  return postToWebhook(server.port, [value]);
}

test.each([
  ["message", () => ({ messages: [chat.message("recharge 0700000000 1000")] })],
  [
    "relative's request",
    () => ({ messages: [relative.message("courant 5000")] }),
  ],
  [
    "failed delivery",
    () => ({
      statuses: [
        { id: "wamid.1", status: "failed", errors: [{ code: 131047 }] },
      ],
    }),
  ],
])(
  "WhatsApp: a wrong value in a signed %s causes no fault",
  async (_, newEvent) => {
    expect(await faultsFrom(newEvent, postAsWhatsApp)).toEqual([]);
  },
);

test.each([
  ["bundle", chat, ["+2250700000000", "orange", "orange-750"]],
  ["more", chat, ["+2250700000000", "orange", 2]],
  ["ask", relative, [relative.id, "airtime", 1000]],
])(
  "WhatsApp: a wrong value in a tapped %s row causes no fault",
  async (action, sender, parts) => {
    const tap = (words: unknown[]) => {
      const id = [
        action,
        ...words.map((word) =>
          typeof word === "object" ? JSON.stringify(word) : word,
        ),
      ].join(" ");
      return postAsWhatsApp({
        messages: [sender.message(tappedRow({ id, title: "Choix" }))],
      });
    };
    expect(await faultsFrom(() => parts, tap)).toEqual([]);
  },
);
