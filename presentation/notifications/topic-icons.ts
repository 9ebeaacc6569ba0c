import type { InboxItem } from "@/contract/api/notifications.contract";
import type { IconName } from "../components/Icon";

export const TOPIC_ICONS: Record<InboxItem["topic"], IconName> = {
  payments: "card",
  account: "person",
  messages: "chatbubble",
  trips: "airplane",
  shop: "shirt",
  hosting: "home",
  family: "people",
};
