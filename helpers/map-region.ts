import type { Pin } from "@/contract/rules/pin";

const ABIDJAN_CENTRE: Pin = { lat: 5.33, lng: -4.0 };
const TOWN_DEGREES = 0.2;
const NEIGHBOURHOOD_DEGREES = 0.03;
const MARGIN = 1.5;

export interface MapRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

export function regionAround(pins: Pin[]): MapRegion {
  const smallest = pins.length > 0 ? NEIGHBOURHOOD_DEGREES : TOWN_DEGREES;
  function span(axis: keyof Pin): [middle: number, size: number] {
    const values = (pins.length > 0 ? pins : [ABIDJAN_CENTRE]).map(
      (pin) => pin[axis],
    );
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return [(low + high) / 2, Math.max((high - low) * MARGIN, smallest)];
  }
  const [[latitude, latitudeDelta], [longitude, longitudeDelta]] = [
    span("lat"),
    span("lng"),
  ];
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}
