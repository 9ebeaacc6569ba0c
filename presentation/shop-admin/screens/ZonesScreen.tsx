import { useState, type ReactNode } from "react";
import type { DeliveryZone } from "@/contract/api/zones.contract";
import { ABIDJAN_DELIVERY_XOF } from "@/contract/rules/drops";
import { formatXof } from "@/contract/rules/money";
import { zonesQuery } from "@/core/shop/shop.actions";
import { countryName } from "@/helpers/countries";
import { AppText } from "@/presentation/components/AppText";
import { Button } from "@/presentation/components/Button";
import { Notice } from "@/presentation/components/feedback/Notice";
import { ListScreen } from "@/presentation/components/layout/ListScreen";
import { RowCard } from "@/presentation/components/RowCard";
import { useRead } from "@/presentation/hooks/useRead";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { ZoneSheet } from "../components/ZoneSheet";
import { zoneTexts } from "../shipping.texts";

export function ZonesScreen(): ReactNode {
  const t = useTexts(zoneTexts);
  const language = useLanguage();
  const { data, error, refetch } = useRead(zonesQuery);
  const [editing, setEditing] = useState<{ zone?: DeliveryZone }>();
  return (
    <>
      <ListScreen
        title={t.title}
        header={
          <Notice text={t.intro(formatXof(ABIDJAN_DELIVERY_XOF, language))} />
        }
        list={{ data: data?.items, error, refetch }}
        empty={{ icon: "earth", title: t.empty, detail: t.emptyDetail }}
        footer={
          <Button icon="add" label={t.add} onPress={() => setEditing({})} />
        }
        renderItem={(zone) => (
          <RowCard
            title={zone.name}
            detail={zone.countries
              .map((code) => countryName(code, language))
              .join(", ")}
            trailing={
              <AppText variant="label">
                {formatXof(zone.feeXof, language)}
              </AppText>
            }
            onPress={() => setEditing({ zone })}
          />
        )}
      />
      {editing && (
        <ZoneSheet zone={editing.zone} onClose={() => setEditing(undefined)} />
      )}
    </>
  );
}
