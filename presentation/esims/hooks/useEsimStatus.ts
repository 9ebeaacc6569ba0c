import type { EsimOrder } from "@/contract/api/esims.contract";
import { esimStatusAt } from "@/core/esims/esim-rules";
import { useServerNow } from "@/presentation/hooks/useServerNow";

export function useEsimStatus(esim: EsimOrder): EsimOrder["status"] {
  return esimStatusAt(esim, useServerNow(60_000));
}
