import { getCountries } from "libphonenumber-js/mobile";
import { expect, test } from "vitest";
import { readActivation } from "@/contract/rules/esim";
import { createDestinationSearch } from "@/core/esims/destination-search";
import { installLink, planForTrip } from "@/core/esims/esim-rules";
import { countryName } from "@/helpers/countries";

test.each([
  ["$AB-12", "AB-12", false],
  ["$AB-12$$1", "AB-12", true],
  ["$AB-12$2.999.10", "AB-12", false],
  ["$AB-12$2.999.10$1$later", "AB-12", true],
  ["$$2.999.10", "", false],
])(
  "an activation string that ends in %s",
  (end, activationCode, needsConfirmationCode) => {
    expect(readActivation(`LPA:1$smdp.example.com${end}`)).toEqual({
      smdpAddress: "smdp.example.com",
      activationCode,
      needsConfirmationCode,
    });
  },
);

const countries = [...new Set(["CI", "FR", ...getCountries()])];
const search = createDestinationSearch(
  countries.map((country) => ({ country })),
);

test.each([
  ["cote d'ivoire", "CI"],
  ["  CÔTE DIVOIRE ", "CI"],
  ["cot", "CI"],
  ["ivory", "CI"],
  ["frnace", "FR"],
  ["senegall", "SN"],
  ["etats unis", "US"],
  ["usa", "US"],
  ["germny", "DE"],
  ["allmagne", "DE"],
  ["dubai", "AE"],
  ["niger", "NE"],
  ["zzzzqq", undefined],
  ["?!", undefined],
])("searching %j finds %s first", (typed, country) => {
  expect(search(typed)[0]?.country).toBe(country);
});

test.each(["fr", "en"])(
  "every country comes first under its own name in %s",
  (language) => {
    expect(
      countries.filter(
        (country) =>
          search(countryName(country, language))[0].country !== country,
      ),
    ).toEqual([]);
  },
);

test("a trip gets the cheapest plan that lasts it, or else the longest", () => {
  const plans = [7, 30, 15, 30].map((days, id) => ({ id, days }));
  expect([1, 7, 8, 45].map((days) => planForTrip(plans, days).id)).toEqual([
    0, 0, 1, 1,
  ]);
});

test.each([
  ["ios", "17.3.1", undefined],
  ["ios", "17.4", "apple"],
  ["ios", "26.0", "apple"],
  ["android", 28, undefined],
  ["android", 29, "android"],
  ["web", "0.0.0", undefined],
])("the install link on %s %s", (OS, Version, maker) => {
  expect(installLink({ OS, Version }, "LPA:1$a.example$B-1")).toBe(
    maker &&
      `https://esimsetup.${maker}.com/esim_qrcode_provisioning?carddata=LPA%3A1%24a.example%24B-1`,
  );
});
