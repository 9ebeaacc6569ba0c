import {
  MAX_RELATIVES,
  type RelativeFields,
} from "@/contract/api/family.contract";
import {
  violates,
  type Database,
  type Transaction,
} from "@/server/platform/database";
import { invalidField, ownedBy, Refusal } from "@/server/platform/refusal";
import {
  countRelatives,
  insertRelative,
  lockFamily,
  lockRelative,
  recallTopUps,
  RELATIVE_PHONE_CONSTRAINT,
} from "./relatives.queries";
import { lapseOutdatedRequests } from "./requests.queries";

function explainSharedPhone(error: unknown): never {
  if (!violates(error, RELATIVE_PHONE_CONSTRAINT)) throw error;
  throw invalidField("phone", {
    fr: "Un autre de vos proches a déjà ce numéro.",
    en: "Another of your relatives already has this number.",
  });
}

export function addRelative(
  db: Database,
  userId: string,
  fields: RelativeFields,
): Promise<{ id: string }> {
  return db
    .transaction(async (tx) => {
      lockFamily(tx, userId);
      if ((await countRelatives(tx, userId)) >= MAX_RELATIVES) {
        throw new Refusal(409, "too_many_relatives", {
          fr: `Vous pouvez enregistrer ${MAX_RELATIVES} proches au plus.`,
          en: `You can save ${MAX_RELATIVES} relatives at most.`,
        });
      }
      const relative = await insertRelative(tx, userId, fields);
      recallTopUps(tx, relative.id);
      return relative;
    })
    .catch(explainSharedPhone);
}

export function changeRelative(
  db: Database,
  { user, input: { id } }: { user: { id: string }; input: { id: string } },
  change: (tx: Transaction, id: string) => void,
): Promise<void> {
  return db
    .transaction(async (tx) => {
      ownedBy(user.id, await lockRelative(tx, id));
      change(tx, id);
      lapseOutdatedRequests(tx, id);
    })
    .catch(explainSharedPhone);
}
