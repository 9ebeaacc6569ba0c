import { parseArgs } from "node:util";
import { z } from "zod";
import { identifierField } from "@/contract/api/auth.contract";
import { ROLES } from "@/contract/api/users.contract";
import { readDatabaseSettings } from "./environment";
import { setRole } from "./features/users/users.queries";
import { Connection, openPool } from "./platform/database";
import { createLogger } from "./platform/log";
import { parseInput, Refusal } from "./platform/refusal";

const USAGE = `Usage: npm run promote -- <phone number or e-mail> [--role ${ROLES.join("|")}]`;

const requestSchema = z.object({
  identifier: identifierField,
  role: z.enum(ROLES, { message: USAGE }),
});

async function promote(): Promise<string> {
  const { values, positionals } = parseArgs({
    options: { role: { type: "string", default: "staff" } },
    allowPositionals: true,
  });
  if (positionals.length === 0) throw new Error(USAGE);
  // A number typed with spaces arrives in pieces.
  const typed = { identifier: positionals.join(" "), role: values.role };
  const { identifier, role } = parseInput(requestSchema, typed, "en");

  const { DATABASE_URL } = readDatabaseSettings(process.env);
  const pool = openPool(DATABASE_URL, 1, createLogger("error"));
  const isKnown = await setRole(new Connection(pool), identifier, role).finally(
    () => pool.end(),
  );
  if (!isKnown)
    throw new Error(
      `${identifier} has no account. Sign in with it once first.`,
    );
  return `${identifier} now has the ${role} role.`;
}

promote().then(
  (outcome) => process.stdout.write(`${outcome}\n`),
  (error: NodeJS.ErrnoException) => {
    const cause =
      error instanceof Refusal ? error.text.en : error.message || error.code;
    process.stderr.write(`${cause}\n`);
    process.exitCode = 1;
  },
);
