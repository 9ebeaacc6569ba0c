import escapeHtml from "escape-html";
import { expect, test, vi } from "vitest";
import { LANGUAGES } from "@/contract/language";
import { ticketDocument } from "@/presentation/flights/ticket-document";
import { receiptDocument } from "@/presentation/receipts/receipt-content";
import { visaDocument } from "@/presentation/trips/visa-document";
import { setScene } from "../support/examples/scene";
import { serveTests } from "../support/serve-tests";
import { chatWith, linkIn } from "../support/whatsapp-chat";
import { MARKUP } from "../support/wrong-values";

const server = await serveTests();
const { owner, topUp, flight, stay } = await setScene(server);

/** Dates, and the codes by which a document looks its words up. */
const NOT_FREE_TEXT =
  /At$|^(checkIn|checkOut|state|status|method|type|direction|cabin|from|to)$/;

/** Adds markup to every text that a user or a supplier could have written. */
const withMarkup = (record: object) =>
  JSON.parse(JSON.stringify(record), (key, value) =>
    typeof value === "string" && !NOT_FREE_TEXT.test(key)
      ? value + MARKUP
      : value,
  );

function expectMarkupAsText(page: string, plainPage: string) {
  expect(page).toContain(escapeHtml(MARKUP));
  expect(page.match(/<[^>]*>/g)).toEqual(plainPage.match(/<[^>]*>/g));
}

test.each([
  ["receipt", receiptDocument, [topUp]],
  ["ticket", ticketDocument, [flight]],
  ["visa", visaDocument, [flight, [stay]]],
])("markup stays text in the %s PDF", (_, write, records) => {
  for (const language of LANGUAGES)
    expectMarkupAsText(
      write(...withMarkup(records), language),
      write(...records, language),
    );
});

test("markup stays text on the payment page", async () => {
  const chat = chatWith(server);
  await chat.linkTo(owner);
  const openPage = async () =>
    (await fetch(linkIn(await chat.say("recharge 0700000000 1000")))).text();
  const plainPage = await openPage();
  vi.spyOn(server.services.topUpSupplier, "catalogue").mockResolvedValue({
    operators: [{ id: "orange", name: MARKUP, kinds: ["airtime"] }],
    bundles: [],
  });
  expectMarkupAsText(await openPage(), plainPage);
});
