import fc from "fast-check";
import { expect, test } from "vitest";
import { readMessage } from "@/server/features/whatsapp/read-message";

const phone = "+2250700000000";

test.each([
  ["recharge 0700000000 500", 500],
  ["Recharge 07 00 00 00 00 500F", 500],
  ["RECHARGE +225 07 00 00 00 00 1 000", 1000],
  ["recharge +2250700000000 1.000 fcfa", 1000],
  ["recharge (+225) 07.00.00.00.00, 2\u202f500 F CFA.", 2500],
  ["recharge 00225 0700000000\n10 000", 10_000],
  ["recharge0700000000 500", 500],
  ["recharge 0700000000-500", 500],
  ["recharge 070 000 0000 - 500", 500],
  ["Bonjour, rechargez 1 050 francs sur le 07-00-00-00-00 svp", 1050],
  ["crédit 10 500 07 00 00 00 00", 10_500],
  ["top up 1,000 XOF to 0700000000 please", 1000],
])("%j is airtime of %i", (typed, amount) => {
  expect(readMessage(typed)).toMatchObject({ kind: "airtime", phone, amount });
});

test.each([
  "500 1000",
  "500 ou 1000",
  "500,50",
  "1,5",
  "2k",
  "200 k",
  "2 mille",
  "cinq cents",
  "100 €",
  "100 euros",
  "$100",
  "2 x 500",
  "500 deux fois",
  "50o",
  "-500",
  "500 Mo",
  "1e3",
])("%j is not taken for an amount", (typed) => {
  const reading = readMessage(`recharge 0700000000 ${typed}`);
  expect(reading).toMatchObject({ phone, isAmountUnclear: true });
  expect(reading.amount).toBeUndefined();
});

test.each([
  ["48123456 500", "maintenant 10 chiffres"],
  ["+225 48 12 34 56 10 000", "maintenant 10 chiffres"],
  ["27 22 00 00 00 500", "ligne fixe"],
  ["+33 07 12 34 56 78 500", "mobile ivoirien"],
  ["0700000000500", "mobile ivoirien"],
  ["07 00 00 00 0 1 500", "10 chiffres"],
  ["07 00 00 00 10 000", "10 chiffres"],
  ["0700000000 et 0500000000 500", "un seul numéro"],
])("%j has no usable number", (typed, reason) => {
  const reading = readMessage(`recharge ${typed}`);
  expect(reading.problem.fr).toContain(reason);
  expect([reading.phone, reading.amount]).toEqual([undefined, undefined]);
});

test.each([
  ["Forfait 0700000000", { kind: "data", language: "fr" }],
  ["recharge internet 0700000000", { kind: "data" }],
  ["ÉLECTRICITÉ 5 000", { kind: "electricity", amount: 5000 }],
  ["help", { language: "en", kind: undefined }],
  ["recharge MTN 0700000000 500", { operator: "mtn" }],
  ["recharge 0500000000 500 par Orange Money", { operator: undefined }],
  ["voici smg abcd efgh-jkmn pqrs merci", { code: "SMG-ABCD-EFGH-JKMN-PQRS" }],
])("%j", (typed, reading) => {
  expect(readMessage(typed)).toMatchObject(reading);
});

test("however a number and an amount are written, they are read exactly or not at all", () => {
  let understood = 0;
  fc.assert(
    fc.property(
      fc.stringMatching(/^0[157]\d{8}$/),
      fc.integer({ min: 100, max: 50_000 }),
      fc.constantFrom("", "+225", "+225 ", "00225 "),
      fc.constantFrom("", " ", ".", "-"),
      fc.constantFrom("", " ", ".", ","),
      fc.constantFrom("", "F", " fcfa"),
      fc.boolean(),
      (digits, amount, prefix, gap, thousands, unit, isAmountFirst) => {
        const parts = [
          prefix + digits.match(/../g).join(gap),
          String(amount).replace(/\B(?=\d{3}$)/, thousands) + unit,
        ];
        if (isAmountFirst) parts.reverse();
        const reading = readMessage(`recharge ${parts.join(" ")}`);
        if (!reading.phone || !(reading.amount >= 100)) return;
        understood += 1;
        expect(reading).toMatchObject({ phone: `+225${digits}`, amount });
      },
    ),
    { seed: 11, numRuns: 3000 },
  );
  expect(understood).toBeGreaterThan(2970);
});
