import { useIsFocused, useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/**
 * Makes Android's back button do what the header's does. The swipe of iOS can only close the
 * screen, so it is off where Back does something else.
 */
export function useSystemBack(
  onBack: (() => void) | undefined,
  onlyCloses: boolean,
): void {
  const navigation = useNavigation();
  const isActive = useIsFocused() && onBack !== undefined;
  const back = useEffectEvent(() => onBack?.());

  useEffect(() => {
    if (!isActive || Platform.OS !== "android") return;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      back();
      return true;
    });
    return () => listener.remove();
  }, [isActive]);

  useEffect(() => {
    if (onlyCloses || Platform.OS !== "ios") return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, onlyCloses]);
}
