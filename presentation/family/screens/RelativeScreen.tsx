import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import type { Relative } from "@/contract/api/family.contract";
import { familyQuery, removeRelative } from "@/core/family/family.actions";
import { recipientOf, topUpRouteFor } from "@/core/family/relatives";
import { AppText } from "@/presentation/components/AppText";
import { Avatar } from "@/presentation/components/Avatar";
import { ConfirmButton } from "@/presentation/components/ConfirmButton";
import { EmptyState } from "@/presentation/components/feedback/EmptyState";
import { IconButton } from "@/presentation/components/IconButton";
import { QueryScreen } from "@/presentation/components/layout/QueryScreen";
import { Screen } from "@/presentation/components/layout/Screen";
import { goBack } from "@/presentation/components/layout/ScreenFrame";
import { Menu, MenuRow } from "@/presentation/components/MenuRow";
import { useIsOffered } from "@/presentation/hooks/useIsOffered";
import { useRead } from "@/presentation/hooks/useRead";
import { useTexts } from "@/presentation/hooks/useTexts";
import { TOP_UP_ICONS } from "@/presentation/topups/topup-icons";
import { AskingCard } from "../components/AskingCard";
import { DeliveryRow } from "../components/DeliveryRow";
import { RelativeSheet } from "../components/RelativeSheet";
import { familyTexts } from "../family.texts";

const SENDABLE = ["airtime", "data", "electricity"] as const;

function RelativeDetails({ relative }: { relative: Relative }): ReactNode {
  const t = useTexts(familyTexts);
  const hasTopUps = useIsOffered("topups");
  const hasWhatsApp = useIsOffered("whatsapp");
  const [isEditing, setIsEditing] = useState(false);
  const { id, name } = relative;
  const edit = (): void => setIsEditing(true);

  function renderAction(kind: (typeof SENDABLE)[number]): ReactNode {
    const target = recipientOf(relative, kind)?.target;
    return (
      <MenuRow
        key={kind}
        icon={TOP_UP_ICONS[kind]}
        label={t.send[kind]}
        detail={
          target ?? t.toComplete[kind === "electricity" ? "meter" : "phone"]
        }
        onPress={
          target ? () => router.push(topUpRouteFor(relative, kind)) : edit
        }
      />
    );
  }

  return (
    <Screen
      title={t.title}
      actions={
        <IconButton icon="create-outline" label={t.edit} onPress={edit} />
      }
    >
      <View className="items-center gap-2 py-2">
        <Avatar name={name} size={72} />
        <AppText
          role="heading"
          aria-level={2}
          variant="title"
          className="text-center"
        >
          {name}
        </AppText>
      </View>
      {hasTopUps && <Menu>{SENDABLE.map(renderAction)}</Menu>}
      <DeliveryRow relative={relative} />
      {hasWhatsApp && <AskingCard relative={relative} />}
      <ConfirmButton
        title={t.remove}
        detail={t.removeDetail(name)}
        label={t.remove}
        action={() => removeRelative({ id })}
        onDone={goBack}
      />
      {isEditing && (
        <RelativeSheet
          title={t.edit}
          relative={relative}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Screen>
  );
}

export function RelativeScreen({ id }: { id: string }): ReactNode {
  const t = useTexts(familyTexts);
  return (
    <QueryScreen title={t.title} query={useRead(familyQuery)}>
      {({ relatives }) => {
        const relative = relatives.find((one) => one.id === id);
        return relative ? (
          <RelativeDetails relative={relative} />
        ) : (
          <Screen title={t.title}>
            <EmptyState icon="people-outline" title={t.gone} />
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
