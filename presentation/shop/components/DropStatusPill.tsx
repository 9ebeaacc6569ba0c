import type { ReactNode } from "react";
import type { DropStatus } from "@/contract/rules/drops";
import { Pill } from "@/presentation/components/Pill";
import { useTexts } from "@/presentation/hooks/useTexts";
import type { Tone } from "@/presentation/theme/theme";
import { shopTexts } from "../shop.texts";

const TONES: Record<DropStatus, Tone> = {
  upcoming: "waiting",
  live: "success",
  ended: "body",
};

export function DropStatusPill({ status }: { status: DropStatus }): ReactNode {
  return (
    <Pill label={useTexts(shopTexts).statuses[status]} tone={TONES[status]} />
  );
}
