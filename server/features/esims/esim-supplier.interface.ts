import type { EsimDestination, EsimPlan } from "@/contract/api/esims.contract";

export interface EsimProfile {
  iccid: string;
  /** The whole `LPA:1$…` string. */
  activation: string;
  confirmationCode?: string;
  /** Only when the phone does not set it by itself. */
  apn?: string;
}

export type EsimResult =
  | { status: "delivered"; profile: EsimProfile }
  /** `missing`: the supplier has never seen the reference. */
  | { status: "refused" | "pending" | "missing" };

export interface EsimUsage {
  status: "issued" | "installed" | "expired";
  /** Whole megabytes. */
  remainingMb: number;
  /** An ISO instant, or null until validity has started. */
  expiresAt: string | null;
}

/** Sells eSIM profiles and reports their use. Throwing means that the outcome is unknown. */
export interface EsimSupplier {
  destinations(
    signal: AbortSignal,
  ): Promise<Omit<EsimDestination, "isPopular">[]>;
  /** Gives none for a country that it does not cover. */
  plans(country: string, signal: AbortSignal): Promise<EsimPlan[]>;
  /** The reference is ours, and `check` must be able to find the order by it. */
  issue(
    order: { reference: string; planId: string },
    signal: AbortSignal,
  ): Promise<EsimResult>;
  check(reference: string, signal: AbortSignal): Promise<EsimResult>;
  usage(iccid: string, signal: AbortSignal): Promise<EsimUsage>;
}
