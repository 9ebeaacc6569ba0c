import type { ServiceName } from "@/contract/api/system.contract";
import { configQuery } from "@/core/system/system.actions";
import { useRead } from "./useRead";

/** True until the server says otherwise, so that a first launch does not flash "unavailable". */
export function useIsOffered(service: ServiceName): boolean {
  return useRead(configQuery).data?.services.includes(service) ?? true;
}
