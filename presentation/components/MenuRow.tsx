import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { CountBadge } from "./CountBadge";
import { Icon, type IconName } from "./Icon";

interface Props {
  icon: IconName;
  label: string;
  detail?: string;
  count?: number;
  danger?: boolean;
  onPress(): void;
}

export function Menu({ children }: { children: ReactNode }): ReactNode {
  return <Card className="py-1">{children}</Card>;
}

export function MenuRow({
  icon,
  label,
  detail,
  count = 0,
  danger,
  onPress,
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-4 px-4 py-2 active:bg-line"
    >
      <Icon name={icon} color={danger ? "failure" : "accent"} size={22} />
      <View className="flex-1">
        <AppText variant="strong" color={danger ? "failure" : "main"}>
          {label}
        </AppText>
        {detail ? <AppText variant="caption">{detail}</AppText> : null}
      </View>
      <CountBadge count={count} />
      <Icon name="chevron-forward" color="muted" size={18} />
    </Pressable>
  );
}
