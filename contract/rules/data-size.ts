import type { Language } from "../language";

export const MB_PER_GB = 1024;

export function formatDataSize(megabytes: number, language: Language): string {
  const byte = language === "fr" ? "o" : "B";
  if (megabytes < MB_PER_GB) return `${megabytes}\u00a0M${byte}`;
  const gigabytes = String(Math.floor((megabytes * 10) / MB_PER_GB) / 10);
  return `${language === "fr" ? gigabytes.replace(".", ",") : gigabytes}\u00a0G${byte}`;
}

/** `5 Go · 30 jours`. */
export function formatAllowance(
  { dataMb, days }: { dataMb: number; days: number },
  language: Language,
): string {
  const unit = (language === "fr" ? "jour" : "day") + (days > 1 ? "s" : "");
  return `${formatDataSize(dataMb, language)} · ${days} ${unit}`;
}
