import { Suspense, type ReactNode } from "react";
import { View } from "react-native";
import type { Pin } from "@/contract/rules/pin";
import { useDeviceServices } from "../hooks/useDeviceServices";

interface Props {
  name: string;
  pin: Pin | undefined;
  /** Lets a tap on the map move the pin. */
  onMove?(pin: Pin): void;
}

/** One place on a small map, where the device has maps. */
export function PlaceMap({ name, pin, onMove }: Props): ReactNode {
  const { MapView } = useDeviceServices();
  if (!MapView) return null;
  return (
    <View
      className={`overflow-hidden rounded-2xl bg-card ${onMove ? "h-60" : "h-40"}`}
    >
      <Suspense>
        <MapView
          pins={pin ? [{ id: "place", name, lat: pin.lat, lng: pin.lng }] : []}
          onPressMap={onMove}
        />
      </Suspense>
    </View>
  );
}
