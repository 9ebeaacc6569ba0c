import type { User } from "@/contract/api/users.contract";
import type { DeliveryZone } from "@/contract/api/zones.contract";
import type {
  StoredDestination,
  TypedDestination,
} from "@/contract/delivery-address";
import type { Language } from "@/contract/language";
import { ABIDJAN_DELIVERY_XOF } from "@/contract/rules/drops";
import { formatPhone } from "@/contract/rules/phone";
import { countryName } from "@/helpers/countries";

/** The form holds both zones' fields, so switching zone loses nothing. */
export function toTypedDestination(
  { name, phone }: Pick<User, "name" | "phone">,
  last: StoredDestination | null,
): TypedDestination {
  const blank = {
    commune: "",
    quartier: "",
    landmark: "",
    country: "",
    street: "",
    postcode: "",
    city: "",
  };
  return {
    zone: last?.zone ?? "abidjan",
    address: {
      ...blank,
      name,
      ...last?.address,
      phone: formatPhone(
        (last?.address.phone ?? phone ?? "").replace(/\s/g, ""),
      ),
    },
  };
}

/** Undefined until a country that we serve is chosen. */
export function deliveryFeeFor(
  zone: StoredDestination["zone"],
  country: string,
  zones: DeliveryZone[],
): number | undefined {
  return zone === "abidjan"
    ? ABIDJAN_DELIVERY_XOF
    : zones.find(({ countries }) => countries.includes(country))?.feeXof;
}

/** As written on a parcel, under the name. An erased address has no lines. */
export function addressLines(
  { zone, address }: StoredDestination,
  language: Language,
): string[] {
  const {
    phone,
    quartier,
    commune,
    landmark = "",
    street = "",
    postcode,
    city,
    country = "",
  } = address;
  if (!phone) return [];
  const place =
    zone === "abidjan"
      ? [`${quartier}, ${commune}, Abidjan`, landmark]
      : [
          street,
          `${postcode} ${city}, ${countryName(country, language)}`.trim(),
        ];
  return [...place, formatPhone(phone)];
}
