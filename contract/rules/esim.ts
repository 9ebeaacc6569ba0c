import type { Language } from "../language";
import { formatAllowance, MB_PER_GB } from "./data-size";

interface ActivationParts {
  smdpAddress: string;
  /** The matching id. It may be empty. */
  activationCode: string;
  needsConfirmationCode: boolean;
}

/** Reads `LPA:1$<SM-DP+ host>$<matching id>[$<OID>[$1]]`, in which an empty field still counts. */
export function readActivation(activation: string): ActivationParts {
  const [, smdpAddress = "", activationCode = "", , flag] =
    activation.split("$");
  return { smdpAddress, activationCode, needsConfirmationCode: flag === "1" };
}

export function allowanceMb({ dataGb }: { dataGb: number }): number {
  return Math.round(dataGb * MB_PER_GB);
}

const LOW_DATA_SHARE = 0.2;

export function isLowOnData(
  plan: { dataGb: number },
  remainingMb: number,
): boolean {
  return remainingMb <= allowanceMb(plan) * LOW_DATA_SHARE;
}

export function formatPlan(
  plan: { dataGb: number; days: number },
  language: Language,
): string {
  return formatAllowance(
    { dataMb: allowanceMb(plan), days: plan.days },
    language,
  );
}
