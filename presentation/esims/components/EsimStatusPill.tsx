import type { ReactNode } from "react";
import type { EsimOrder } from "@/contract/api/esims.contract";
import { Pill } from "@/presentation/components/Pill";
import { useTexts } from "@/presentation/hooks/useTexts";
import type { Tone } from "@/presentation/theme/theme";
import { esimTexts } from "../esims.texts";

const TONES: Record<EsimOrder["status"], Tone> = {
  pending: "progress",
  issued: "waiting",
  installed: "success",
  expired: "body",
};

export function EsimStatusPill({
  status,
}: Pick<EsimOrder, "status">): ReactNode {
  return (
    <Pill label={useTexts(esimTexts).statuses[status]} tone={TONES[status]} />
  );
}
