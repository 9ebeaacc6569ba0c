import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "./AppText";
import { Card } from "./Card";

interface Props {
  /** An icon disc or a thumbnail. */
  leading?: ReactNode;
  title: string;
  /** The title is a sentence, which must be read to its end. */
  isSentence?: boolean;
  detail?: string;
  trailing?: ReactNode;
  /** Goes under the detail. */
  children?: ReactNode;
  onPress?(): void;
}

export function RowCard({
  leading,
  title,
  isSentence,
  detail,
  trailing,
  children,
  onPress,
}: Props): ReactNode {
  return (
    <Card onPress={onPress} className="flex-row items-center gap-3 p-3">
      {leading}
      <View className="flex-1 gap-0.5">
        <AppText variant="strong" numberOfLines={isSentence ? undefined : 2}>
          {title}
        </AppText>
        {detail ? <AppText variant="caption">{detail}</AppText> : null}
        {children}
      </View>
      {trailing ? <View className="items-end gap-1">{trailing}</View> : null}
    </Card>
  );
}
