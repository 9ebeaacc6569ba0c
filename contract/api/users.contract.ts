import { z } from "zod";
import { defineEndpoints, noInput } from "../endpoint";
import { countryField, lineField } from "../fields";
import { LANGUAGES } from "../language";
import { foldText } from "../rules/text";

export const GENDERS = [
  "male",
  "female",
  "other",
  "prefer_not_to_say",
] as const;
export const ROLES = ["customer", "host", "staff"] as const;
export type Role = (typeof ROLES)[number];

/** What a user may silence. Payments and the account are always announced. */
export const MUTABLE_TOPICS = [
  "messages",
  "trips",
  "shop",
  "hosting",
  "family",
] as const;

export const userSchema = z.object({
  id: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  /** Empty, like `country`, until a newcomer has filled in the profile. */
  name: z.string(),
  gender: z.enum(GENDERS).nullable(),
  country: z.string(),
  language: z.enum(LANGUAGES),
  role: z.enum(ROLES),
  balanceXof: z.number().int(),
  blockedUserIds: z.array(z.string()),
  mutedTopics: z.array(z.enum(MUTABLE_TOPICS)),
  lastReviewPromptAt: z.string().nullable(),
  createdAt: z.string(),
  deletedAt: z.string().nullable(),
});
export type User = z.infer<typeof userSchema>;

export const profileSchema = z.object({
  name: lineField(80),
  country: countryField,
  gender: z
    .string()
    .transform((typed) => foldText(typed).replace(/ /g, "_"))
    .pipe(z.enum(GENDERS))
    .describe(`One of ${GENDERS.join(", ")}.`)
    .nullish(),
});

export const userEndpoints = defineEndpoints({
  me: {
    method: "GET",
    path: "/me",
    access: "user",
    summary: "The signed-in user",
    input: noInput,
    output: userSchema,
  },
  update: {
    method: "PATCH",
    path: "/me",
    access: "user",
    summary:
      "Change the profile or preferences; absent fields stay as they are",
    input: profileSchema
      .extend({
        language: z.enum(LANGUAGES),
        mutedTopics: z.array(z.enum(MUTABLE_TOPICS)).max(MUTABLE_TOPICS.length),
      })
      .partial(),
    output: userSchema,
  },
});
