import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { Purpose } from "@/contract/api/payments.contract";
import { AppText } from "@/presentation/components/AppText";
import { Card } from "@/presentation/components/Card";
import { Icon } from "@/presentation/components/Icon";
import { RowCard } from "@/presentation/components/RowCard";
import { useIsOffered } from "@/presentation/hooks/useIsOffered";
import { useTexts } from "@/presentation/hooks/useTexts";
import { PurposeIcon } from "@/presentation/receipts/components/PurposeIcon";
import { homeTexts } from "../home.texts";

interface TileProps {
  service: "shop" | "stays" | "flights" | "esims";
  purpose: Purpose;
  route: string;
}

function Tile({ service, purpose, route }: TileProps): ReactNode {
  const t = useTexts(homeTexts);
  const isOffered = useIsOffered(service);
  return (
    <Card
      onPress={isOffered ? () => router.push(route) : undefined}
      className="flex-1 items-center gap-2 py-3"
    >
      <PurposeIcon purpose={purpose} faded={!isOffered} />
      <AppText
        variant="label"
        color={isOffered ? "main" : "muted"}
        maxFontSizeMultiplier={1.2}
      >
        {t[service]}
      </AppText>
      {!isOffered && (
        <AppText variant="small" maxFontSizeMultiplier={1}>
          {t.unavailable}
        </AppText>
      )}
    </Card>
  );
}

export function ServiceTiles(): ReactNode {
  const t = useTexts(homeTexts);
  const hasTopUps = useIsOffered("topups");
  return (
    <View className="gap-2">
      <RowCard
        leading={<PurposeIcon purpose="topup" faded={!hasTopUps} />}
        title={t.topups.title}
        detail={hasTopUps ? t.topups.detail : t.unavailable}
        trailing={
          hasTopUps && <Icon name="chevron-forward" color="muted" size={18} />
        }
        onPress={hasTopUps ? () => router.push("/topups") : undefined}
      />
      <View className="flex-row gap-2">
        <Tile service="shop" purpose="order" route="/shop" />
        <Tile service="stays" purpose="stay" route="/stays" />
        <Tile service="flights" purpose="flight" route="/flights" />
        <Tile service="esims" purpose="esim" route="/esims/store" />
      </View>
    </View>
  );
}
