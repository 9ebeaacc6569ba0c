import {
  systemEndpoints,
  type ServerConfig,
} from "@/contract/api/system.contract";
import type { Feature, Platform } from "@/server/platform/platform.interface";
import { route } from "@/server/platform/route";
import { sql } from "@/server/platform/sql";

export function systemFeature(
  { db, clock }: Platform,
  offer: Omit<ServerConfig, "serverTime">,
): Feature {
  return {
    routes: [
      route(systemEndpoints.health, () => db.one(sql`select 'ok' as status`)),
      route(systemEndpoints.config, async () => ({
        ...offer,
        serverTime: clock.now().toISOString(),
      })),
    ],
  };
}
