import { updateDelivery } from "@/server/features/family/relatives.queries";
import { addRelative } from "@/server/features/family/relatives.service";
import type { DevServer } from "../dev-server";
import { SAMPLE_ACCOUNTS } from "./accounts.samples";

export async function addSampleFamily({
  platform: { db },
}: DevServer): Promise<void> {
  const phone = "+2250799000011";
  const { id } = await addRelative(db, SAMPLE_ACCOUNTS.customer.id, {
    name: "Maman",
    phone,
    meter: "42000000010",
  });
  await db.transaction((tx) =>
    updateDelivery(tx, id, {
      zone: "abidjan",
      address: {
        name: "Fanta Koné",
        phone,
        commune: "Yopougon",
        quartier: "Selmer",
        landmark: "Face à la boulangerie, portail bleu",
      },
    }),
  );
}
