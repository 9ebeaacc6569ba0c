import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { propertyRoute } from "@/contract/rules/stay-routes";
import { ownPropertyQuery } from "@/core/hosting/hosting.actions";
import { discardDraft } from "@/core/hosting/listing-drafts";
import { Notice } from "@/presentation/components/feedback/Notice";
import { ConfirmSheet } from "@/presentation/components/layout/ConfirmSheet";
import { QueryScreen } from "@/presentation/components/layout/QueryScreen";
import { Screen } from "@/presentation/components/layout/Screen";
import { goBack } from "@/presentation/components/layout/ScreenFrame";
import { Menu, MenuRow } from "@/presentation/components/MenuRow";
import { useRead } from "@/presentation/hooks/useRead";
import { useTexts } from "@/presentation/hooks/useTexts";
import { PropertyRow } from "../components/PropertyRow";
import { hostingTexts } from "../hosting.texts";

export function OwnPropertyScreen({ id }: { id: string }): ReactNode {
  const t = useTexts(hostingTexts);
  const query = useRead(ownPropertyQuery(id));
  const [isDiscarding, setIsDiscarding] = useState(false);

  return (
    <QueryScreen title={t.property} query={query}>
      {(property) => {
        const isSubmitted = property.status !== "draft";
        return (
          <Screen title={t.property} onRefresh={query.refetch}>
            <PropertyRow property={property} />
            <Notice text={t.statusAdvice[property.status]} />
            {isSubmitted && (
              <Menu>
                <MenuRow
                  icon="calendar"
                  label={t.calendar}
                  detail={t.calendarDetail}
                  onPress={() => router.push(propertyRoute(id, "calendar"))}
                />
                <MenuRow
                  icon="sync"
                  label={t.sync}
                  detail={t.syncDetail}
                  onPress={() => router.push(propertyRoute(id, "sync"))}
                />
              </Menu>
            )}
            <Menu>
              <MenuRow
                icon="create"
                label={t.edit}
                detail={
                  isSubmitted && property.draft ? t.unsentChanges : undefined
                }
                onPress={() => router.push(propertyRoute(id, "edit"))}
              />
              {property.status === "verified" && (
                <MenuRow
                  icon="eye"
                  label={t.preview}
                  onPress={() => router.push(`/stays/${id}`)}
                />
              )}
              {property.draft && (
                <MenuRow
                  icon="trash"
                  danger
                  label={t.discard}
                  onPress={() => setIsDiscarding(true)}
                />
              )}
            </Menu>
            {isDiscarding && (
              <ConfirmSheet
                title={t.discard}
                detail={t.discardDetail}
                label={t.discard}
                action={() => discardDraft(id)}
                onDone={isSubmitted ? undefined : goBack}
                onClose={() => setIsDiscarding(false)}
              />
            )}
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
