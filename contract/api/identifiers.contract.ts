import { z } from "zod";
import { defineEndpoints } from "../endpoint";
import {
  codeField,
  codeSentSchema,
  identifierField,
  SIGN_IN_METHODS,
} from "./auth.contract";
import { userSchema } from "./users.contract";

export const identifierEndpoints = defineEndpoints({
  sendCode: {
    method: "POST",
    path: "/me/identifier/code",
    access: "user",
    summary: "Send a code to a number or address that the user wants to add",
    input: z.object({ identifier: identifierField }),
    output: codeSentSchema,
  },
  set: {
    method: "PUT",
    path: "/me/identifier",
    access: "user",
    summary: "Add or replace the account's number or address, given its code",
    input: z.object({ identifier: identifierField, code: codeField }),
    output: userSchema,
  },
  remove: {
    method: "DELETE",
    path: "/me/identifier",
    access: "user",
    summary: "Remove the number or the address, if the other can sign in",
    input: z.object({ method: z.enum(SIGN_IN_METHODS) }),
    output: userSchema,
  },
});
