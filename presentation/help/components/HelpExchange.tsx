import type { ReactNode } from "react";
import { View } from "react-native";
import type { HelpRequest } from "@/contract/api/help.contract";
import { formatInstant } from "@/contract/rules/dates";
import { AppText } from "@/presentation/components/AppText";
import { Card } from "@/presentation/components/Card";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { helpTexts } from "../help.texts";

interface Props {
  request: HelpRequest;
  asker: string;
  /** Shown until there is an answer. */
  children: ReactNode;
}

export function HelpExchange({ request, asker, children }: Props): ReactNode {
  const t = useTexts(helpTexts);
  const language = useLanguage();
  return (
    <Card>
      <View className="gap-1">
        <AppText variant="small">{`${asker} · ${formatInstant(request.createdAt, language)}`}</AppText>
        <AppText selectable>{request.text}</AppText>
      </View>
      {request.answeredAt ? (
        <View className="gap-1 rounded-xl bg-page p-3">
          <AppText
            variant="small"
            color="accent"
          >{`${t.team} · ${formatInstant(request.answeredAt, language)}`}</AppText>
          <AppText selectable color="main">
            {request.answer}
          </AppText>
        </View>
      ) : (
        children
      )}
    </Card>
  );
}
