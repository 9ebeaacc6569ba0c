import type { ReactNode } from "react";
import type { Purpose } from "@/contract/api/payments.contract";
import { IconDisc, type IconName } from "@/presentation/components/Icon";
import type { Color } from "@/presentation/theme/theme";

const LOOKS: Record<Purpose, { name: IconName; color: Color }> = {
  order: { name: "shirt", color: "accent" },
  stay: { name: "bed", color: "orange" },
  flight: { name: "airplane", color: "progress" },
  esim: { name: "cellular", color: "success" },
  topup: { name: "flash", color: "waiting" },
  wallet: { name: "wallet", color: "accent" },
};

/** Each service keeps one icon and colour throughout the app. */
export function PurposeIcon({
  purpose,
  faded,
  size,
}: {
  purpose: Purpose;
  faded?: boolean;
  size?: number;
}): ReactNode {
  const { name, color } = LOOKS[purpose];
  return <IconDisc name={name} color={faded ? "muted" : color} size={size} />;
}
