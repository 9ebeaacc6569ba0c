import { z } from "zod";
import { problem } from "@/contract/field-messages";
import { emailField, parseWithin } from "@/contract/fields";
import { isCountryCode, readMobile } from "@/contract/rules/phone";

/** The same digits can be a French or an Ivorian mobile, so the form asks for the country. */
export const identifierFormSchema = z
  .object({
    method: z.enum(["phone", "email"]),
    country: z.string(),
    phone: z.string(),
    email: z.string(),
  })
  .transform(({ method, country, phone, email }, context) => {
    if (method === "email")
      return { identifier: parseWithin(context, emailField, email, "email") };
    const reading = readMobile(
      phone,
      isCountryCode(country) ? country : undefined,
    );
    if ("phone" in reading) return { identifier: reading.phone };
    context.addIssue(problem(reading.problem, "phone"));
    return z.NEVER;
  });
