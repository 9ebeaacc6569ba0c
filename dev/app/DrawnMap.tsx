import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { Pressable, StyleSheet, View, type ViewStyle } from "react-native";
import type { Pin } from "@/contract/rules/pin";
import type { MapViewProps } from "@/core/interfaces/map-view.interface";
import { regionAround } from "@/helpers/map-region";
import { AppText } from "@/presentation/components/AppText";
import { PinMark } from "@/presentation/maps/PinMark";
import { drawMap, MAP_LABELS, MAP_UNITS } from "./map-drawing";

/** Stands in for Google's map. It neither pans nor zooms, but its pins and taps work. */
export function DrawnMap({
  pins,
  selectedId,
  onPressPin,
  onPressMap,
}: MapViewProps): ReactNode {
  const [{ width, height }, setSize] = useState({ width: 1, height: 1 });
  const region = regionAround(pins);
  const degreesPerPoint = Math.max(
    region.longitudeDelta / width,
    region.latitudeDelta / height,
  );
  const west = region.longitude - (width / 2) * degreesPerPoint;
  const north = region.latitude + (height / 2) * degreesPerPoint;
  const scale = degreesPerPoint * MAP_UNITS;

  const centredOn = ({ lat, lng }: Pin, boxWidth: number): ViewStyle => ({
    position: "absolute",
    left: (lng - west) / degreesPerPoint - boxWidth / 2,
    top: (north - lat) / degreesPerPoint - 14,
    width: boxWidth,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
  });

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize(layout)
      }
    >
      <Image
        accessibilityLabel=""
        source={drawMap([
          west * MAP_UNITS,
          -north * MAP_UNITS,
          width * scale,
          height * scale,
        ])}
        style={StyleSheet.absoluteFill}
      />
      {MAP_LABELS.map((place) => (
        <View key={place.name} aria-hidden style={centredOn(place, 140)}>
          <AppText variant="small">{place.name}</AppText>
        </View>
      ))}
      {pins.map((pin) => (
        <Pressable
          key={pin.id}
          role={onPressPin ? "button" : "img"}
          aria-label={pin.name}
          disabled={!onPressPin}
          onPress={() => onPressPin?.(pin.id)}
          style={[
            centredOn(pin, 84),
            { zIndex: Number(pin.id === selectedId) },
          ]}
        >
          <PinMark label={pin.label} selected={pin.id === selectedId} />
        </Pressable>
      ))}
      {onPressMap && (
        <View
          testID="drawn-map"
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={({ nativeEvent: { locationX, locationY } }) =>
            onPressMap({
              lat: north - locationY * degreesPerPoint,
              lng: west + locationX * degreesPerPoint,
            })
          }
        />
      )}
    </View>
  );
}
