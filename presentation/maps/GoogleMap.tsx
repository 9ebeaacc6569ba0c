import { useEffect, useRef, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import NativeMap, { Marker, PROVIDER_GOOGLE } from "react-native-maps";
import type { MapViewProps } from "@/core/interfaces/map-view.interface";
import { regionAround } from "@/helpers/map-region";
import { PinMark } from "./PinMark";

export default function GoogleMap({
  pins,
  selectedId,
  onPressPin,
  onPressMap,
}: MapViewProps): ReactNode {
  const map = useRef<NativeMap>(null);
  const region = regionAround(pins);
  const { latitude, longitude } = region;
  const isStill = !onPressPin && !onPressMap;
  // Follows the pins and keeps the user's zoom.
  useEffect(
    () => map.current?.animateCamera({ center: { latitude, longitude } }),
    [latitude, longitude],
  );

  return (
    <NativeMap
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle="dark"
      initialRegion={region}
      scrollEnabled={!isStill}
      zoomEnabled={!isStill}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPressMap?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
    >
      {pins.map(({ id, name, label, lat, lng }) => (
        <Marker
          key={id}
          accessibilityLabel={name}
          coordinate={{ latitude: lat, longitude: lng }}
          anchor={{ x: 0.5, y: 0.5 }}
          zIndex={Number(id === selectedId)}
          onPress={() => onPressPin?.(id)}
        >
          <PinMark label={label} selected={id === selectedId} />
        </Marker>
      ))}
    </NativeMap>
  );
}
