import { z } from "zod";
import { defineEndpoints, noInput } from "../endpoint";
import { SIGN_IN_METHODS } from "./auth.contract";
import { PAYMENT_METHODS } from "./payments.contract";

export const SERVICE_NAMES = [
  "shop",
  "stays",
  "flights",
  "esims",
  "topups",
  "wallet",
  "whatsapp",
] as const;
export type ServiceName = (typeof SERVICE_NAMES)[number];

const configSchema = z.object({
  services: z.array(z.enum(SERVICE_NAMES)),
  paymentMethods: z.array(z.enum(PAYMENT_METHODS)),
  signInMethods: z.array(z.enum(SIGN_IN_METHODS)),
  serverTime: z.string(),
});
export type ServerConfig = z.infer<typeof configSchema>;

export const systemEndpoints = defineEndpoints({
  health: {
    method: "GET",
    path: "/health",
    access: "public",
    summary: "Answers once the server can reach its database",
    input: noInput,
    output: z.object({ status: z.literal("ok") }),
  },
  config: {
    method: "GET",
    path: "/config",
    access: "public",
    summary: "What this server can sell and take, and its time",
    input: noInput,
    output: configSchema,
  },
});
