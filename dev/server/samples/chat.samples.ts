import { openConversation } from "@/server/features/chat/conversations.service";
import { storeMessage } from "@/server/features/chat/sending.service";
import { sql } from "@/server/platform/sql";
import type { DevServer } from "../dev-server";
import { SAMPLE_ACCOUNTS } from "./accounts.samples";

const { customer, host } = SAMPLE_ACCOUNTS;

const EXCHANGE = [
  {
    userId: customer.id,
    text: "Bonjour ! Notre vol atterrit à 22 h 40. Peut-on arriver aussi tard ?",
  },
  {
    userId: host.id,
    text: "Akwaba ! Bien sûr, le gardien est là toute la nuit.",
  },
];

export function addSampleChat({ platform }: DevServer): Promise<void> {
  return platform.db.transaction(async (tx) => {
    const home = await tx.one<{ propertyId: string }>(sql`
      select id as property_id from properties where host_id = ${host.id} and status = 'verified' order by seq limit 1`);
    const { id } = await openConversation(tx, customer.id, home);
    for (const message of EXCHANGE)
      await storeMessage(platform, tx, { ...message, conversationId: id });
  });
}
