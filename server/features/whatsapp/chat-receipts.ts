import type { OutcomeListener } from "../purchases/product.interface";
import { findOrderingChat } from "./links.queries";
import { sendLater } from "./outbox.service";
import { chatTexts, summarise } from "./whatsapp.texts";

/** Tells the chat how its top-up ended. A link that nobody used lapses in silence. */
export const sendChatReceipt: OutcomeListener = async (
  tx,
  purchase,
  outcome,
) => {
  if (!purchase.quiet || !purchase.paymentId) return;
  const chat = await findOrderingChat(tx, purchase);
  if (!chat) return;
  const { senderId, language } = chat;
  sendLater(
    tx,
    { senderId, userId: purchase.userId },
    {
      text: `${chatTexts[language].outcomes[outcome]}\n\n${summarise(purchase, language)}`,
    },
  );
};
