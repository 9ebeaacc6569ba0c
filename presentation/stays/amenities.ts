import type { Amenity } from "@/contract/api/properties.contract";
import type { Localized } from "@/contract/language";
import type { IconName } from "../components/Icon";

export const AMENITY_LOOKS: Record<Amenity, Localized & { icon: IconName }> = {
  wifi: { icon: "wifi", fr: "Wi-Fi", en: "Wi-Fi" },
  air_conditioning: {
    icon: "snow-outline",
    fr: "Climatisation",
    en: "Air conditioning",
  },
  kitchen: { icon: "restaurant-outline", fr: "Cuisine", en: "Kitchen" },
  hot_water: { icon: "thermometer-outline", fr: "Eau chaude", en: "Hot water" },
  generator: {
    icon: "flash-outline",
    fr: "Groupe électrogène",
    en: "Generator",
  },
  guard: { icon: "shield-outline", fr: "Gardien", en: "Security guard" },
  parking: { icon: "car-outline", fr: "Parking", en: "Parking" },
  pool: { icon: "water-outline", fr: "Piscine", en: "Pool" },
  beach: { icon: "sunny-outline", fr: "Accès plage", en: "Beach access" },
  washer: { icon: "shirt-outline", fr: "Lave-linge", en: "Washer" },
  tv: { icon: "tv-outline", fr: "Télévision", en: "TV" },
  workspace: { icon: "laptop-outline", fr: "Bureau", en: "Workspace" },
};
