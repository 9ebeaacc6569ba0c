import {
  calendarEndpoints,
  type HostCalendar,
} from "@/contract/api/calendars.contract";
import type { Transaction } from "@/server/platform/database";
import type { Feature, Platform } from "@/server/platform/platform.interface";
import { route } from "@/server/platform/route";
import { lockProperty } from "../properties/properties.queries";
import { hostedBy } from "../properties/properties.service";
import { setUsualPrice } from "./calendars.queries";
import { changeNights, readHostCalendar } from "./calendars.service";

export function calendarsFeature({ db }: Platform): Feature {
  function calendarAfter(
    { user, input }: { user: { id: string }; input: { id: string } },
    change?: (tx: Transaction) => Promise<void> | void,
  ): Promise<HostCalendar> {
    return db.transaction(async (tx) => {
      hostedBy(user.id, await lockProperty(tx, input.id));
      await change?.(tx);
      return readHostCalendar(tx, input.id);
    });
  }

  return {
    routes: [
      route(calendarEndpoints.get, (call) => calendarAfter(call)),
      route(calendarEndpoints.change, (call) =>
        calendarAfter(call, (tx) => changeNights(tx, call.input)),
      ),
      route(calendarEndpoints.setUsualPrice, (call) =>
        calendarAfter(call, (tx) =>
          setUsualPrice(tx, call.input.id, call.input.priceXof),
        ),
      ),
    ],
  };
}
