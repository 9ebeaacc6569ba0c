import fc from "fast-check";
import { expect, test } from "vitest";
import { html } from "@/contract/rules/html";
import {
  formatAsEuros,
  formatXof,
  parseWholeNumber,
  percentOf,
} from "@/contract/rules/money";
import { formatPhone, readMobile } from "@/contract/rules/phone";
import { isNotificationRoute } from "@/contract/rules/routes";
import { tidyLine } from "@/contract/rules/text";

test("any amount reads back from the way it is printed", () => {
  const property = fc.property(
    fc.nat(2_000_000_000),
    fc.constantFrom("fr", "en"),
    (amount, language) => {
      expect(parseWholeNumber(formatXof(amount, language))).toBe(amount);
    },
  );
  fc.assert(property, { seed: 1 });
});

test.each([
  "5000",
  " 5 000 ",
  "5\u202f000",
  "5.000 F",
  "5,000 fcfa",
  "5000F CFA",
])("%j is 5,000", (typed) => {
  expect(parseWholeNumber(typed)).toBe(5000);
});

test.each(["", "5,5", "50.00", "-5", "5k", "1e3", "0.500", "5 €"])(
  "%j is not guessed at",
  (typed) => {
    expect(parseWholeNumber(typed)).toBeNull();
  },
);

test("euros follow the fixed rate, and percentages round half up", () => {
  expect([formatAsEuros(27_000, "en"), formatAsEuros(66_000, "fr")]).toEqual([
    "€41.16",
    "100,62\u00a0€",
  ]);
  expect([percentOf(25, 10), percentOf(24, 10), percentOf(60_000, 3)]).toEqual([
    3, 2, 1800,
  ]);
});

test("a number valid in two countries follows the chosen one, unless it has its own code", () => {
  expect(readMobile("07 58 12 34 56", "FR")).toEqual({ phone: "+33758123456" });
  expect(readMobile("07 58 12 34 56", "CI")).toEqual({
    phone: "+2250758123456",
  });
  expect(readMobile("\u202a+225 07 58 12 34 56\u202c", "FR")).toEqual({
    phone: "+2250758123456",
  });
  expect(readMobile("+33 (0)7 58 12 34 56")).toEqual({ phone: "+33758123456" });
  expect(formatPhone("+2250758123456")).toBe("+225 07 58 12 34 56");
});

test("text loses what cannot be stored, and stays text in a page", () => {
  expect(tidyLine(" Kone\u0301\0\r\n \ud83d 🎉 ")).toBe("Koné 🎉");
  expect(html`<p>${['<b a="1">', html`<br />`]}</p>`.text).toBe(
    "<p>&lt;b a=&quot;1&quot;&gt;<br /></p>",
  );
});

test("a notification opens only the app's own screens", () => {
  const routes = [
    "/trips/flight/f1",
    "//example.com",
    "https://example.com",
    "/wallet/../auth",
    "/other",
    3,
  ];
  expect(routes.filter(isNotificationRoute)).toEqual(["/trips/flight/f1"]);
});

test("a letter keeps 30 accents at most, so that no text is slow to clean", () => {
  expect(tidyLine(`x${"\u0301\u200b\u0316".repeat(25_000)}`)).toHaveLength(31);
});
