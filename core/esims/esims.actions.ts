import {
  esimEndpoints,
  type EsimDestination,
  type EsimOrder,
  type EsimPlan,
} from "@/contract/api/esims.contract";
import { actionFor, callApi } from "../api/call-api";
import { liveQuery, savedListQuery, type Read } from "../api/queries";

export interface Destinations {
  all: EsimDestination[];
  search(typed: string): EsimDestination[];
}

export const destinationsQuery: Read<Destinations> = {
  queryKey: [esimEndpoints.destinations.path],
  async queryFn() {
    // The search library loads with the list, and not with the app.
    const [{ items }, { createDestinationSearch }] = await Promise.all([
      callApi(esimEndpoints.destinations, {}),
      import("./destination-search"),
    ]);
    return { all: items, search: createDestinationSearch(items) };
  },
};

export const esimPlansQuery = (country: string): Read<{ items: EsimPlan[] }> =>
  liveQuery(esimEndpoints.plans, { country });
export const esimsQuery = savedListQuery(esimEndpoints.list, "all");
export const esimQuery = (id: string): Read<EsimOrder> =>
  liveQuery(esimEndpoints.get, { id });

export const reserveEsim = actionFor(esimEndpoints.create);
