import { z } from "zod";
import { defineEndpoints, noOutput } from "../endpoint";
import { problem } from "../field-messages";
import { emailField, parseWithin, phoneField } from "../fields";
import { formatPhone } from "../rules/phone";
import { userSchema, type Role } from "./users.contract";

export const SIGN_IN_METHODS = ["phone", "email"] as const;
export type SignInMethod = (typeof SIGN_IN_METHODS)[number];

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

export interface AccessClaims {
  sub: string;
  /** The session's id. */
  sid: string;
  role: Role;
  iat: number;
  exp: number;
}

export function isEmail(identifier: string): boolean {
  return identifier.includes("@");
}

export function formatIdentifier(identifier: string): string {
  return isEmail(identifier) ? identifier : formatPhone(identifier);
}

/** An e-mail address or a mobile number. */
export const identifierField = z
  .string()
  .transform((typed, context) =>
    parseWithin(context, isEmail(typed) ? emailField : phoneField, typed),
  );

export const codeField = z
  .string()
  .transform((typed) => typed.replace(/[\s-]/g, ""))
  .refine(
    (code) => code.length === CODE_LENGTH && /^\d+$/.test(code),
    problem({
      fr: `Le code compte ${CODE_LENGTH} chiffres.`,
      en: `The code has ${CODE_LENGTH} digits.`,
    }),
  );

export const codeSentSchema = z.object({ expiresAt: z.string() });

const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Tokens = z.infer<typeof tokensSchema>;

const byRefreshToken = z.object({ refreshToken: z.string().max(1000) });

export const authEndpoints = defineEndpoints({
  sendCode: {
    method: "POST",
    path: "/auth/code",
    access: "public",
    summary: "Send a sign-in code by SMS or e-mail",
    input: z.object({ identifier: identifierField }),
    output: codeSentSchema,
  },
  verify: {
    method: "POST",
    path: "/auth/verify",
    access: "public",
    summary: "Trade a code for tokens, creating the account if it is new",
    input: z.object({ identifier: identifierField, code: codeField }),
    output: tokensSchema.extend({ user: userSchema }),
  },
  refresh: {
    method: "POST",
    path: "/auth/refresh",
    access: "public",
    summary: "Rotate the tokens; the old one works until the new one is used",
    input: byRefreshToken,
    output: tokensSchema,
  },
  signOut: {
    method: "POST",
    path: "/auth/sign-out",
    access: "public",
    summary: "End a session and forget its device token",
    input: byRefreshToken,
    output: noOutput,
  },
});
