import { useState, type ReactNode } from "react";
import { Linking, Platform, View } from "react-native";
import { MUTABLE_TOPICS, type User } from "@/contract/api/users.contract";
import { accountQuery, updateAccount } from "@/core/auth/auth.actions";
import { AppText } from "@/presentation/components/AppText";
import { Button } from "@/presentation/components/Button";
import { Loaded } from "@/presentation/components/feedback/Loaded";
import { Notice } from "@/presentation/components/feedback/Notice";
import { ChoiceRow } from "@/presentation/components/forms/ChoiceRow";
import { IconDisc } from "@/presentation/components/Icon";
import { Screen } from "@/presentation/components/layout/Screen";
import { useRead } from "@/presentation/hooks/useRead";
import { useTexts } from "@/presentation/hooks/useTexts";
import { useWrite } from "@/presentation/hooks/useWrite";
import { TOPIC_ICONS } from "@/presentation/notifications/topic-icons";
import { settingsTexts } from "../settings.texts";

function TopicChoices({ saved }: { saved: User["mutedTopics"] }): ReactNode {
  const t = useTexts(settingsTexts);
  const save = useWrite(updateAccount);
  const [wanted, setWanted] = useState(saved);
  const muted = save.isPending ? wanted : saved;

  function toggle(topic: (typeof MUTABLE_TOPICS)[number]): void {
    const mutedTopics = muted.includes(topic)
      ? muted.filter((other) => other !== topic)
      : [...muted, topic];
    setWanted(mutedTopics);
    save.run({ mutedTopics });
  }

  return (
    <View className="gap-3">
      {save.notice && <Notice {...save.notice} />}
      {MUTABLE_TOPICS.map((topic) => (
        <ChoiceRow
          key={topic}
          role="checkbox"
          {...t.topics[topic]}
          leading={<IconDisc name={TOPIC_ICONS[topic]} />}
          checked={!muted.includes(topic)}
          disabled={save.isDisabled}
          onPress={() => toggle(topic)}
        />
      ))}
    </View>
  );
}

export function NotificationChoicesScreen(): ReactNode {
  const t = useTexts(settingsTexts);
  return (
    <Screen title={t.notifications}>
      <AppText>{t.notificationsIntro}</AppText>
      <Loaded query={useRead(accountQuery)}>
        {({ mutedTopics }) => <TopicChoices saved={mutedTopics} />}
      </Loaded>
      <Notice text={t.essentialTopics} />
      {Platform.OS !== "web" && (
        <Button
          variant="link"
          label={t.systemSettings}
          onPress={() => Linking.openSettings()}
        />
      )}
    </Screen>
  );
}
