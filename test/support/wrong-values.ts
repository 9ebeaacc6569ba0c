import { hash } from "node:crypto";
import fc from "fast-check";

export type FieldPath = (string | number)[];

export const MARKUP = `"'></title></textarea><script>alert(1)</script><img src=x onerror=alert(1)>&amp;`;

/** `INPUT_SEED=7 npx vitest run bad-input` draws other values. */
const SEED = process.env.INPUT_SEED ?? "1";

const NUMBERS = [
  0,
  -1,
  0.5,
  2 ** 31,
  -(2 ** 31) - 1,
  2 ** 53,
  2 ** 63,
  1e308,
  -1e308,
  5e-324,
];
const TYPED_NUMBERS = [
  "-1",
  "1e3",
  "0x10",
  "NaN",
  "Infinity",
  "٥٠٠٠",
  "1,5",
  "9".repeat(400),
];
const DAYS = [
  "2027-02-30",
  "2027-13-01",
  "0000-00-00",
  "0001-01-01",
  "1900-01-01",
  "2099-12-31",
  "9999-12-31",
  "+275760-09-13",
  "31/12/2027",
  "infinity",
];
const TIMES = [
  "24:00:00Z",
  "23:59:60Z",
  "12:00:00+99:99",
  "12:00:00-23:59",
  "12:00:00",
  `12:00:00.${"9".repeat(400)}Z`,
];
const CURSORS = [
  "0",
  "-1",
  "9".repeat(15),
  "9".repeat(19),
  "1.5",
  "_",
  "1_1",
  "1.5_1",
  "1e-99_0",
  "1e999_1",
  `9999999_${"9".repeat(15)}`,
];
const WRONG_TYPES = [undefined, null, true, 7, "", [], {}];
const ODD_SHAPES = [
  [null],
  [[]],
  ["a", "b"],
  { length: 1e9 },
  { toString: 1 },
  JSON.parse('{"__proto__":{"role":"staff"}}'),
];
const ODD_WORDS = [
  " ",
  "\r\n",
  "\u200b",
  "__proto__",
  "constructor",
  "null",
  "%",
  "..",
  "\\",
  "{a,b}",
  "$1",
  "'; drop table users;--",
];
const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";

/** The valid text, with something put anywhere in it. */
const spliced = (valid: string, pieces: fc.Arbitrary<string>) =>
  fc
    .tuple(pieces, fc.nat(valid.length))
    .map(([piece, at]) => valid.slice(0, at) + piece + valid.slice(at));

/** Every value that is known to be hard for a field of this sort. */
function hardValuesFor(field: string, valid: unknown): unknown[] {
  if (field.endsWith("cursor")) return CURSORS;
  if (typeof valid === "number")
    return [valid + 0.5, ...NUMBERS, ...TYPED_NUMBERS];
  if (Array.isArray(valid))
    return [[...valid, ...valid], Array(300).fill(valid[0])];
  if (typeof valid !== "string") return [];
  if (/^\d{4}-\d\d-\d\d$/.test(valid)) return DAYS;
  if (/^\d{4}-\d\d-\d\dT/.test(valid))
    return [
      ...DAYS.map((day) => day + valid.slice(10)),
      ...TIMES.map((time) => valid.slice(0, 11) + time),
    ];
  const withUnknownId = valid.replace(/[\da-f-]{36}/, UNKNOWN_ID);
  return withUnknownId === valid ? [] : [withUnknownId];
}

export function draw<Value>(
  name: string,
  values: fc.Arbitrary<Value>,
  numRuns = 1,
) {
  const seed = hash("sha1", `${SEED} ${name}`, "buffer").readInt32BE();
  return fc.sample(values, { seed, numRuns, unbiased: true });
}

/** The hard values, each wrong type, and one draw from each other kind. `longest` is what the transport carries. */
export function wrongValues(field: string, valid: unknown, longest: number) {
  const text = typeof valid === "string" ? valid : "a";
  const kinds = fc.tuple(
    spliced(text, fc.constant("\0")),
    spliced(text, fc.constantFrom("\ud83d", "\udc4b")),
    spliced(text, fc.constant(MARKUP)),
    spliced(text, fc.string({ unit: "binary", minLength: 1 })),
    fc
      .constantFrom("a", "9", "a.", "-")
      .map((unit) => text.padEnd(longest, unit)),
    fc.constantFrom(...ODD_WORDS),
    fc.constantFrom(...ODD_SHAPES),
    fc.constantFrom(...NUMBERS, ...TYPED_NUMBERS, ...DAYS),
  );
  return [
    ...hardValuesFor(field, valid),
    ...WRONG_TYPES,
    ...draw(field, kinds)[0],
  ];
}

/** Every field that a schema declares, optional and nested ones too. A list stands for its first item. */
export function declaredFields({ _def: parts }): FieldPath[] {
  const under = (key: string | number, schema) => [
    [key],
    ...declaredFields(schema).map((path) => [key, ...path]),
  ];
  if (parts.shape)
    return Object.entries(parts.shape()).flatMap((entry) => under(...entry));
  if (parts.typeName === "ZodArray") return under(0, parts.type);
  const wrapped = parts.options ?? [
    parts.schema,
    parts.innerType,
    parts.in,
    parts.left,
    parts.right,
  ];
  const paths = wrapped.filter(Boolean).flatMap(declaredFields);
  return [
    ...new Map<string, FieldPath>(
      paths.map((path) => [path.join(), path]),
    ).values(),
  ];
}

/** Every field that a value has. */
export function fieldsIn(value: unknown): FieldPath[] {
  if (typeof value !== "object" || value === null) return [];
  return Object.entries(value).flatMap(([key, inner]) => [
    [key],
    ...fieldsIn(inner).map((path) => [key, ...path]),
  ]);
}

export const valueAt = (whole, path: FieldPath) =>
  path.reduce((part, key) => part?.[key], whole);

export function withValue(whole, [key, ...rest]: FieldPath, value: unknown) {
  const copy = Array.isArray(whole) ? [...whole] : { ...whole };
  copy[key] = rest.length > 0 ? withValue(whole?.[key], rest, value) : value;
  return copy;
}
