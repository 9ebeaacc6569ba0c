import type { ReactNode } from "react";
import { View } from "react-native";
import { countryFlag } from "@/helpers/countries";
import { AppText } from "@/presentation/components/AppText";

export function FlagDisc({ country }: { country: string }): ReactNode {
  return (
    <View
      aria-hidden
      className="h-11 w-11 items-center justify-center rounded-full bg-line"
    >
      <AppText variant="title" allowFontScaling={false}>
        {countryFlag(country)}
      </AppText>
    </View>
  );
}
