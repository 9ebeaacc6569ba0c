import {
  PASSENGER_TYPES,
  type FlightOffer,
  type Party,
  type PassengerEntry,
  type PassengerType,
} from "../api/flights.contract";
import type { Localized } from "../language";
import { lastJourney, localDay } from "./itinerary";
import { passportValidity, wholeMonths } from "./passport";

const PARTY_KEYS = {
  adult: "adults",
  child: "children",
  infant: "infants",
} as const;

/** One entry for each traveller, adults first. */
export function seatsOf(party: Party): PassengerType[] {
  return PASSENGER_TYPES.flatMap((type) =>
    Array<PassengerType>(party[PARTY_KEYS[type]]).fill(type),
  );
}

export function ticketName({
  surname,
  givenNames,
}: Pick<PassengerEntry, "surname" | "givenNames">): string {
  return givenNames ? `${surname} / ${givenNames}` : surname;
}

export function passengerTypeOn(birthDate: string, day: string): PassengerType {
  const years = wholeMonths(birthDate, day) / 12;
  if (years < 2) return "infant";
  return years < 12 ? "child" : "adult";
}

const PROBLEMS = {
  adult: {
    fr: "Un adulte a 12 ans ou plus le jour du dernier trajet.",
    en: "An adult is 12 or older on the day of the last journey.",
  },
  child: {
    fr: "Un enfant a de 2 à 11 ans le jour du dernier trajet.",
    en: "A child is 2 to 11 on the day of the last journey.",
  },
  infant: {
    fr: "Un bébé a moins de 2 ans le jour du dernier trajet.",
    en: "An infant is under 2 on the day of the last journey.",
  },
  unborn: {
    fr: "Cette date de naissance est dans le futur.",
    en: "This date of birth is in the future.",
  },
  expired: {
    fr: "Ce passeport est expiré ou expire avant la fin du voyage.",
    en: "This passport has expired, or expires before the trip ends.",
  },
  samePerson: {
    fr: "Cette personne figure déjà sur la réservation.",
    en: "This person is already on the booking.",
  },
  samePassport: {
    fr: "Ce passeport est déjà celui d’un autre passager.",
    en: "Another passenger already has this passport.",
  },
} satisfies Record<string, Localized>;

interface PassengerProblem {
  index: number;
  field: keyof PassengerEntry;
  text: Localized;
}

/** What keeps these people from taking this offer. The form and the server both ask. */
export function passengerProblems(
  passengers: Omit<PassengerEntry, "remember">[],
  { segments }: Pick<FlightOffer, "segments">,
  today: string,
): PassengerProblem[] {
  const { departAt, arriveAt } = lastJourney(segments);
  const problems: PassengerProblem[] = [];

  passengers.forEach((passenger, index) => {
    const { type, birthDate, passportNumber, passportExpiry } = passenger;
    const earlier = passengers.slice(0, index);
    const add = (field: keyof PassengerEntry, text: Localized): number =>
      problems.push({ index, field, text });

    if (birthDate > today) add("birthDate", PROBLEMS.unborn);
    else if (passengerTypeOn(birthDate, localDay(departAt)) !== type)
      add("birthDate", PROBLEMS[type]);
    if (passportValidity(passportExpiry, localDay(arriveAt)) === "expired")
      add("passportExpiry", PROBLEMS.expired);
    if (
      earlier.some(
        (other) =>
          other.birthDate === birthDate &&
          ticketName(other) === ticketName(passenger),
      )
    )
      add("givenNames", PROBLEMS.samePerson);
    if (
      passportNumber &&
      earlier.some((other) => other.passportNumber === passportNumber)
    )
      add("passportNumber", PROBLEMS.samePassport);
  });
  return problems;
}
