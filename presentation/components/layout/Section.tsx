import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../AppText";
import { Button, type ButtonProps } from "../Button";

interface Props {
  title: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function Section({ title, action, children }: Props): ReactNode {
  return (
    <View className="gap-3 pt-2">
      <View className="flex-row items-center gap-2">
        <AppText
          role="heading"
          aria-level={2}
          variant="cardTitle"
          className="flex-1"
        >
          {title}
        </AppText>
        {action && (
          <View className="-my-2 -mr-3">
            <Button variant="link" compact {...action} />
          </View>
        )}
      </View>
      {children}
    </View>
  );
}
