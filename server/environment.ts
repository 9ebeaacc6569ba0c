import { z } from "zod";

const secret = z
  .string()
  .refine(
    (value) => value.length >= 32 && new Set(value).size >= 10,
    "must be at least 32 random characters",
  );
const address = z
  .string()
  .url()
  .transform((url) => url.replace(/\/+$/, ""));
const count = z.coerce.number().int().nonnegative();

const environmentSchema = z.object({
  PORT: count.default(3000),
  PUBLIC_URL: address,
  DATABASE_URL: z.string(),
  DATABASE_POOL_SIZE: count.min(4).default(16),
  SESSION_SECRET: secret,
  DATA_SECRET: secret,
  TRUSTED_PROXIES: count.default(0),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error"]).default("info"),
  MEDIA_DIR: z.string().default("media"),
  SMTP_URL: z.string().url(),
  MAIL_FROM: z.string(),
});

export type Environment = z.infer<typeof environmentSchema>;

/** Throws an error that names each missing or unfit setting, and none of their values. */
export function readEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const filled = Object.entries(variables).filter(([, value]) => value !== "");
  const result = environmentSchema.safeParse(Object.fromEntries(filled));
  if (result.success) return result.data;
  throw new Error(
    result.error.issues
      .map(({ path, message }) => `${path.join(".")}: ${message}`)
      .join("; "),
  );
}
