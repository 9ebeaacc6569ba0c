import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Spinner } from "@/presentation/components/feedback/Spinner";
import { useTexts } from "@/presentation/hooks/useTexts";
import { esimTexts } from "../esims.texts";
import { qrLibraryQuery } from "../hooks/useQrPreload";

const SIZE = 232;
/** Scanners need a white margin of four modules. */
const MARGIN = 32;

export function ActivationQr({
  activation,
}: {
  activation: string;
}): ReactNode {
  const { data: library } = useQuery(qrLibraryQuery);
  return (
    <View
      accessible
      role="img"
      aria-label={useTexts(esimTexts).qrCode}
      className="items-center justify-center self-center overflow-hidden rounded-2xl bg-main"
      style={{ width: SIZE, height: SIZE }}
    >
      {library ? (
        <library.QrCode value={activation} size={SIZE} quietZone={MARGIN} />
      ) : (
        <Spinner />
      )}
    </View>
  );
}
