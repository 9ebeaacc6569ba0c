import type { ReactNode } from "react";
import { View } from "react-native";
import type { Color } from "../../theme/theme";
import { AppText } from "../AppText";
import { Button, type ButtonProps } from "../Button";
import { IconDisc, type IconName } from "../Icon";

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  detail?: string;
  color?: Color;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  title,
  detail,
  color = "muted",
  action,
}: EmptyStateProps): ReactNode {
  return (
    <View className="items-center gap-3 px-4 py-8">
      <IconDisc name={icon} color={color} size={72} />
      <AppText variant="cardTitle" className="text-center">
        {title}
      </AppText>
      {detail ? (
        <AppText variant="caption" className="text-center">
          {detail}
        </AppText>
      ) : null}
      {action && <Button variant="secondary" compact {...action} />}
    </View>
  );
}
