import { z } from "zod";

export const secret = z
  .string()
  .refine(
    (value) => value.length >= 32 && new Set(value).size >= 10,
    "must be at least 32 random characters",
  );

/** Travels in an HTTP header, where anything else raises an error that quotes it. */
export const credential = z
  .string()
  .regex(/^[!-~]+$/, "must have no space or accented letter");

/** As E.164. Unlike a user's number, it may be a fixed line. */
export const internationalNumber = z
  .string()
  .transform((typed) => typed.replace(/[\s.()-]/g, "").replace(/^00/, "+"))
  .pipe(
    z.string().regex(/^\+\d{8,15}$/, "must start with + and a country code"),
  );

export const count = z.coerce
  .number({ errorMap: (issue) => ({ message: describeBadCount(issue) }) })
  .int()
  .nonnegative();

function describeBadCount(issue: z.ZodIssueOptionalMessage): string {
  if (issue.code === "too_small") return `must be at least ${issue.minimum}`;
  if (issue.code === "too_big") return `must be at most ${issue.maximum}`;
  return "must be a whole number";
}

export function addressOf(...schemes: string[]): z.ZodString {
  return z
    .string()
    .regex(
      new RegExp(`^(${schemes.join("|")})://`, "i"),
      `must start with ${schemes.map((scheme) => `${scheme}://`).join(" or ")}`,
    );
}

/** A base to which paths are added. */
export const address = addressOf("https", "http")
  .url("must be a web address")
  .regex(/^[^@?#]*$/, "must have no login or query")
  .transform((url) => new URL(url).href.replace(/\/+$/, ""));

export const secureAddress = address.refine(
  (url) =>
    /^https:|^http:\/\/(localhost|127\.0\.0\.1|\[::1\])([:/]|$)/.test(url),
  "must start with https://, unless it is this machine",
);

/** Values separated by commas or spaces. */
export function listOf(
  item: z.ZodType<string>,
): z.ZodType<string[], z.ZodTypeDef, string> {
  return z
    .string()
    .transform((list) => list.match(/[^\s,]+/g) ?? [])
    .pipe(z.array(item).min(1, "is missing"));
}

type Groups = Record<string, z.AnyZodObject>;
type Settings<
  Required extends z.AnyZodObject,
  Optional extends Groups,
> = z.output<Required> & {
  [Name in keyof Optional]?: z.output<Optional[Name]>;
};

const errorMap: z.ZodErrorMap = (_issue, { data, defaultError }) => ({
  message: data === undefined ? "is missing" : defaultError,
});

/**
 * An optional group is read as soon as one of its variables is set. The reader throws one error
 * that names every missing or unfit variable, and none of their values.
 */
export function settingsReader<
  Required extends z.AnyZodObject,
  Optional extends Groups,
>(
  required: Required,
  optional: Optional,
): (variables: NodeJS.ProcessEnv) => Settings<Required, Optional> {
  return (variables) => {
    const given = Object.fromEntries(
      Object.entries(variables).map(([name, value]) => [
        name,
        value?.trim() || undefined,
      ]),
    );
    const problems = new Set<string>();
    function read(group: z.AnyZodObject): object | undefined {
      const { data, error } = group.safeParse(given, { errorMap });
      for (const { path, message } of error?.issues ?? [])
        problems.add(`${path[0]} ${message}`);
      return data;
    }

    const settings: Record<string, unknown> = { ...read(required) };
    for (const [name, group] of Object.entries(optional)) {
      if (Object.keys(group.shape).some((variable) => given[variable]))
        settings[name] = read(group);
    }
    if (problems.size > 0) throw new Error([...problems].join("; "));
    return settings as Settings<Required, Optional>;
  };
}
