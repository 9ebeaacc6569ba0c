import type { TopUpKind } from "@/contract/api/topups.contract";
import type { IconName } from "../components/Icon";

export const TOP_UP_ICONS: Record<TopUpKind, IconName> = {
  airtime: "call",
  data: "wifi",
  electricity: "flash",
  bill: "document-text",
};
