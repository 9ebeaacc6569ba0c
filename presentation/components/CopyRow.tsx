import type { ReactNode } from "react";
import { View } from "react-native";
import { useCopy } from "../hooks/useCopy";
import { useTexts } from "../hooks/useTexts";
import { AppText } from "./AppText";
import { commonTexts } from "./common.texts";
import { IconButton } from "./IconButton";

interface Props {
  label: string;
  value: string;
  /** A larger, spaced form of the value, for reading aloud or typing elsewhere. */
  shownAs?: string;
}

export function CopyRow({ label, value, shownAs }: Props): ReactNode {
  const t = useTexts(commonTexts);
  const copy = useCopy();

  return (
    <View className="flex-row items-center rounded-xl bg-page py-2 pl-3 pr-1">
      <View className="min-w-0 flex-1">
        <AppText variant="caption">{label}</AppText>
        <AppText variant={shownAs ? "cardTitle" : "label"} selectable>
          {shownAs ?? value}
        </AppText>
      </View>
      <IconButton
        icon="copy-outline"
        color="accent"
        label={t.copy(label)}
        onPress={() => copy(value)}
      />
    </View>
  );
}
