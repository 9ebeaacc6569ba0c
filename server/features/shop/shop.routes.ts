import { dropEndpoints } from "@/contract/api/drops.contract";
import type { Feature, Platform } from "@/server/platform/platform.interface";
import { route } from "@/server/platform/route";
import type { Purchases } from "../purchases/purchases.service";
import { catalogueRoutes } from "./catalogue.routes";
import { editorRoutes } from "./editor.routes";
import { anonymiseOrders, hasOrderOnItsWay } from "./orders.queries";
import { orderRoutes } from "./orders.routes";
import { reminderSweep } from "./reminders.jobs";
import { deleteReminders, setReminder } from "./reminders.queries";
import { zoneRoutes } from "./zones.routes";

export function shopFeature(platform: Platform, purchases: Purchases): Feature {
  return {
    offers: "shop",
    routes: [
      ...catalogueRoutes(platform),
      ...orderRoutes(platform, purchases),
      ...zoneRoutes(platform),
      ...editorRoutes(platform),
      route(dropEndpoints.setReminder, ({ user, input }) =>
        setReminder(platform.db, user.id, input),
      ),
    ],
    sweeps: [reminderSweep(platform)],
    account: {
      close: deleteReminders,
      isBusy: hasOrderOnItsWay,
      erase: anonymiseOrders,
    },
  };
}
