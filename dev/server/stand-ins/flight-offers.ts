import {
  flightSearchSchema,
  type FlightSearch,
  type Segment,
} from "@/contract/api/flights.contract";
import { localClock, localDay } from "@/contract/rules/itinerary";
import { shiftDay } from "@/contract/rules/nights";
import { airportsBehind } from "@/server/features/flights/airport-cities";
import {
  clockAt,
  withOffset,
} from "@/server/features/flights/airport-directory";
import type { SupplierOffer } from "@/server/features/flights/flight-supplier.interface";
import { AIRLINES, type Airline } from "./flight-timetable";

const MINUTE_MS = 60_000;
const CONNECTION_MS = 60 * MINUTE_MS;
const NOTICE_MS = 180 * MINUTE_MS;
const CABIN_FACTORS = { economy: 1, premium: 1.8, business: 3.6 };
const ID_FIELDS = [
  "from",
  "to",
  "departDate",
  "returnDate",
  "adults",
  "children",
  "infants",
  "cabin",
] as const;

interface Service extends Pick<
  Segment,
  "flightNo" | "airline" | "from" | "to"
> {
  leaves: string;
  minutes: number;
  fare: number;
}

interface Way {
  segments: Omit<Segment, "direction">[];
  fare: number;
  start: number;
  end: number;
}

function servicesOf({
  code,
  name,
  hub,
  firstNumber,
  spokes,
}: Airline): Service[] {
  return spokes
    .flatMap(([airport, leavesHub, leavesSpoke, minutes, fare]) => [
      { from: hub, to: airport, leaves: leavesHub, minutes, fare },
      { from: airport, to: hub, leaves: leavesSpoke, minutes, fare },
    ])
    .map((service, index) => ({
      ...service,
      airline: name,
      flightNo: `${code}${firstNumber + index}`,
    }));
}

function fly({ leaves, minutes, fare, ...flight }: Service, day: string): Way {
  const departAt = `${day}T${leaves}`;
  const start = Date.parse(withOffset(departAt, flight.from));
  const end = start + minutes * MINUTE_MS;
  const arriveAt = clockAt(end, flight.to);
  return { segments: [{ ...flight, departAt, arriveAt }], fare, start, end };
}

function connect(first: Way, onward: Service): Way {
  const ready = clockAt(first.end + CONNECTION_MS, onward.from);
  const isMissed = onward.leaves < localClock(ready);
  const second = fly(onward, shiftDay(localDay(ready), isMissed ? 1 : 0));
  return {
    segments: [...first.segments, ...second.segments],
    fare: first.fare + second.fare,
    start: first.start,
    end: second.end,
  };
}

function waysBetween(
  services: Service[],
  from: string,
  to: string,
  day: string,
): Way[] {
  const arrives = (service: Service): boolean =>
    airportsBehind(to).includes(service.to);
  return services
    .filter((first) => airportsBehind(from).includes(first.from))
    .flatMap((first) =>
      arrives(first)
        ? fly(first, day)
        : services
            .filter((onward) => onward.from === first.to && arrives(onward))
            .map((onward) => connect(fly(first, day), onward)),
    );
}

/** Each airline's ways out, paired with its ways back. An offer's id holds its whole search. */
export function timetableOffers(
  search: FlightSearch,
  now: Date,
): SupplierOffer[] {
  const { from, to, departDate, returnDate, cabin, ...party } = search;
  const fullFares = party.adults + party.children * 0.75 + party.infants * 0.1;
  const searchId = ID_FIELDS.map((field) => search[field]).join("_");

  return AIRLINES.flatMap((airline) => {
    function offerOf(out: Way, back?: Way): SupplierOffer {
      const segments: Segment[] = [
        ...out.segments.map((one) => ({
          ...one,
          direction: "outbound" as const,
        })),
        ...(back?.segments ?? []).map((one) => ({
          ...one,
          direction: "return" as const,
        })),
      ];
      const fare = back ? (out.fare + back.fare) * 0.9 : out.fare;
      return {
        id: `${searchId}_${segments.map(({ flightNo }) => flightNo).join("-")}`,
        segments,
        cabin,
        party,
        bags:
          cabin === "business"
            ? { checked: 2, checkedKg: 32, cabinKg: 18 }
            : { checked: airline.checkedBags, checkedKg: 23, cabinKg: 10 },
        total: Math.round(fare * CABIN_FACTORS[cabin] * fullFares * 10) * 100,
      };
    }

    const services = servicesOf(airline);
    const outs = waysBetween(services, from, to, departDate).filter(
      ({ start }) => start > now.getTime() + NOTICE_MS,
    );
    if (!returnDate) return outs.map((out) => offerOf(out));
    return waysBetween(services, to, from, returnDate).flatMap((back) =>
      outs
        .filter((out) => back.start > out.end + NOTICE_MS)
        .map((out) => offerOf(out, back)),
    );
  });
}

export function searchBehind(offerId: string): FlightSearch | undefined {
  const parts = offerId.split("_");
  return flightSearchSchema.safeParse(
    Object.fromEntries(
      ID_FIELDS.map((field, index) => [field, parts[index] || undefined]),
    ),
  ).data;
}
