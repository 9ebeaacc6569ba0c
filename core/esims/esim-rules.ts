import type { EsimOrder, EsimPlan } from "@/contract/api/esims.contract";

/** The cheapest plan that lasts the trip or, when none does, the longest. `plans` come cheapest first. */
export function planForTrip(
  plans: EsimPlan[],
  tripDays: number,
): EsimPlan | undefined {
  const needed = Math.min(tripDays, Math.max(...plans.map(({ days }) => days)));
  return plans.find(({ days }) => days >= needed);
}

/** A saved eSIM expires on time, even on a phone that has had no network since. */
export function esimStatusAt(
  { status, expiresAt }: EsimOrder,
  now: Date,
): EsimOrder["status"] {
  return expiresAt && new Date(expiresAt) <= now ? "expired" : status;
}

interface System {
  OS: string;
  /** `17.4.1` on iOS, and the API level on Android. */
  Version: string | number;
}

function setupHost({ OS, Version }: System): string | undefined {
  const [major = 0, minor = 0] = String(Version).split(".").map(Number);
  if (OS === "ios" && (major > 17 || (major === 17 && minor >= 4)))
    return "esimsetup.apple.com";
  return OS === "android" && major >= 29 ? "esimsetup.android.com" : undefined;
}

/** The link that opens the system's own installer, from iOS 17.4 and Android 10. */
export function installLink(
  system: System,
  activation: string,
): string | undefined {
  const host = setupHost(system);
  return (
    host &&
    `https://${host}/esim_qrcode_provisioning?carddata=${encodeURIComponent(activation)}`
  );
}
