import { useState, type ReactNode } from "react";
import type { Traveller } from "@/contract/api/travellers.contract";
import {
  removeTraveller,
  travellersQuery,
} from "@/core/flights/flights.actions";
import { formatDay } from "@/contract/rules/dates";
import { AppText } from "@/presentation/components/AppText";
import { IconDisc } from "@/presentation/components/Icon";
import { IconButton } from "@/presentation/components/IconButton";
import { ConfirmSheet } from "@/presentation/components/layout/ConfirmSheet";
import { ListScreen } from "@/presentation/components/layout/ListScreen";
import { RowCard } from "@/presentation/components/RowCard";
import { usePagedRead } from "@/presentation/hooks/useRead";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { fullName } from "../flight-wording";
import { passengerTexts } from "../passengers.texts";

export function TravellersScreen(): ReactNode {
  const t = useTexts(passengerTexts);
  const language = useLanguage();
  const [removing, setRemoving] = useState<Traveller>();
  return (
    <>
      <ListScreen
        title={t.saved}
        list={usePagedRead(travellersQuery)}
        header={<AppText variant="caption">{t.savedHelp}</AppText>}
        empty={{ icon: "people-outline", title: t.noneSaved }}
        renderItem={(traveller) => (
          <RowCard
            leading={<IconDisc name="person" />}
            title={fullName(traveller)}
            detail={t.passport(
              traveller.passportEnding,
              formatDay(traveller.passportExpiry, language),
            )}
            trailing={
              <IconButton
                icon="trash-outline"
                color="muted"
                label={t.remove(fullName(traveller))}
                onPress={() => setRemoving(traveller)}
              />
            }
          />
        )}
      />
      {removing && (
        <ConfirmSheet
          title={t.removeTitle}
          detail={t.removeDetail(fullName(removing))}
          label={t.removeConfirm}
          action={() => removeTraveller({ id: removing.id })}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </>
  );
}
