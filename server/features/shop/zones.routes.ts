import {
  zoneEndpoints,
  type DeliveryZone,
} from "@/contract/api/zones.contract";
import type { Platform } from "@/server/platform/platform.interface";
import { found } from "@/server/platform/refusal";
import { route, type Route } from "@/server/platform/route";
import { countryInAnotherZone } from "./editor.texts";
import {
  deleteZone,
  listZones,
  lockZones,
  writeZone,
  type ZoneDraft,
} from "./zones.queries";

export function zoneRoutes({ db }: Platform): Route[] {
  const save = ({ input }: { input: ZoneDraft }): Promise<DeliveryZone> =>
    db.transaction(async (tx) => {
      for (const { id, name, countries } of await lockZones(tx)) {
        const shared = countries.find((code) => input.countries.includes(code));
        if (shared && id !== input.id) throw countryInAnotherZone(shared, name);
      }
      return found(await writeZone(tx, input));
    });

  return [
    route(zoneEndpoints.list, async () => ({
      items: await listZones(db),
      nextCursor: null,
    })),
    route(zoneEndpoints.create, save),
    route(zoneEndpoints.update, save),
    route(zoneEndpoints.remove, ({ input }) => deleteZone(db, input.id)),
  ];
}
