import type { ReactNode } from "react";
import { View } from "react-native";
import type {
  OwnProperty,
  PropertyStatus,
} from "@/contract/api/properties.contract";
import { formatPlace } from "@/contract/rules/towns";
import { AppText } from "@/presentation/components/AppText";
import { Pill } from "@/presentation/components/Pill";
import { RowCard } from "@/presentation/components/RowCard";
import { useTexts } from "@/presentation/hooks/useTexts";
import { HomeThumbnail } from "@/presentation/stays/components/HomeThumbnail";
import type { Tone } from "@/presentation/theme/theme";
import { hostingTexts } from "../hosting.texts";

const TONES: Record<PropertyStatus, Tone> = {
  draft: "body",
  pending: "waiting",
  verified: "success",
  rejected: "failure",
  suspended: "failure",
};

interface Props {
  property: Omit<OwnProperty, "draft">;
  onPress?(): void;
}

export function PropertyStanding({
  property: { status, statusReason },
}: Pick<Props, "property">): ReactNode {
  const t = useTexts(hostingTexts);
  return (
    <View className="gap-1">
      <Pill label={t.statuses[status]} tone={TONES[status]} />
      {statusReason ? (
        <AppText variant="caption" color="failure">
          {t.reason(statusReason)}
        </AppText>
      ) : null}
    </View>
  );
}

export function PropertyRow({ property, onPress }: Props): ReactNode {
  const t = useTexts(hostingTexts);
  return (
    <RowCard
      leading={<HomeThumbnail url={property.media[0]?.url} />}
      title={property.title || t.untitled}
      detail={formatPlace(property)}
      onPress={onPress}
    >
      <PropertyStanding property={property} />
    </RowCard>
  );
}
