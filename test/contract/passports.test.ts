import fc from "fast-check";
import { expect, test } from "vitest";
import { passengerTypeOn } from "@/contract/rules/passengers";
import { passportValidity, printedName } from "@/contract/rules/passport";

test.each([
  ["N'Guessan", "NGUESSAN"],
  ["N’Dri", "NDRI"],
  ["N' Guessan", "NGUESSAN"],
  ["Nicolo' Maria", "NICOLO MARIA"],
  ["Koné", "KONE"],
  ["Kone\u0301", "KONE"],
  [" Marie-Hélène ", "MARIE HELENE"],
  ["Aya, Françoise", "AYA FRANCOISE"],
  ["Lætitia Cœur", "LAETITIA COEUR"],
  ["Søren Weiß", "SOEREN WEISS"],
  ["Łukasz Jr.", "LUKASZ JR"],
])("%j is printed %s", (typed, printed) => {
  expect(printedName(typed)).toBe(printed);
});

test("the name that the form shows is the one that the server prints", () => {
  const letters = fc.constantFrom(..."aZéÏçñßæŒøłþ '’-.,\t3");
  fc.assert(
    fc.property(fc.string({ unit: letters }), (typed) => {
      expect(printedName(printedName(typed))).toBe(printedName(typed));
    }),
    { seed: 9303 },
  );
});

test.each([
  ["2027-07-23", "expired"],
  ["2027-07-24", "short"],
  ["2028-01-23", "short"],
  ["2028-01-24", "valid"],
])(
  "a passport that ends on %s is %s for a trip that ends on 24 July 2027",
  (expiry, validity) => {
    expect(passportValidity(expiry, "2027-07-24")).toBe(validity);
  },
);

test.each([
  ["2025-07-25", "infant"],
  ["2025-07-24", "child"],
  ["2015-07-25", "child"],
  ["2015-07-24", "adult"],
])("someone born on %s flies as %s on 24 July 2027", (birthDate, type) => {
  expect(passengerTypeOn(birthDate, "2027-07-24")).toBe(type);
});
