import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import type { Pin } from "@/contract/rules/pin";

/** Indoors, a phone may wait for a fix for ever. */
const FIX_TIMEOUT_MS = 20_000;

/** Throws when the permission is denied or no position comes. */
export async function currentPosition(
  accuracy: "Balanced" | "High",
): Promise<Pin> {
  if (!(await requestForegroundPermissionsAsync()).granted)
    throw new Error("Location is denied");
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error("No position came in time")),
      FIX_TIMEOUT_MS,
    );
    getCurrentPositionAsync({ accuracy: Accuracy[accuracy] })
      .then(
        ({ coords }) =>
          resolve({ lat: coords.latitude, lng: coords.longitude }),
        reject,
      )
      .finally(() => clearTimeout(timer));
  });
}
