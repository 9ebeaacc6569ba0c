import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import type { EsimOrder } from "@/contract/api/esims.contract";
import type { Language } from "@/contract/language";
import { refreshQueries } from "@/core/api/query-client";
import { esimStatusAt } from "@/core/esims/esim-rules";
import { esimQuery, esimsQuery } from "@/core/esims/esims.actions";
import { countryName } from "@/helpers/countries";
import { EmptyState } from "@/presentation/components/feedback/EmptyState";
import { Loaded } from "@/presentation/components/feedback/Loaded";
import { Chips, type Option } from "@/presentation/components/forms/Chips";
import { IconButton } from "@/presentation/components/IconButton";
import { Screen } from "@/presentation/components/layout/Screen";
import { Section } from "@/presentation/components/layout/Section";
import { useRead, useSavedItem } from "@/presentation/hooks/useRead";
import { useServerNow } from "@/presentation/hooks/useServerNow";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { EsimDetails } from "../components/EsimDetails";
import { EsimRow } from "../components/EsimRow";
import { esimTexts } from "../esims.texts";

const openStore = (): void => router.navigate("/esims/store");

/** A family's eSIMs for one country are numbered in the order bought. */
function toOptions(esims: EsimOrder[], language: Language): Option<string>[] {
  return esims.map((esim) => {
    const alike = esims.filter(({ country }) => country === esim.country);
    const name = countryName(esim.country, language);
    return {
      value: esim.id,
      label:
        alike.length > 1
          ? `${name} ${alike.length - alike.indexOf(esim)}`
          : name,
    };
  });
}

/** Opening an eSIM is what makes the server read its usage again. */
function ShownEsim({ saved }: { saved: EsimOrder }): ReactNode {
  return (
    <EsimDetails
      esim={useSavedItem(esimsQuery, esimQuery, saved.id).data ?? saved}
    />
  );
}

function OwnedEsims({ esims }: { esims: EsimOrder[] }): ReactNode {
  const t = useTexts(esimTexts);
  const language = useLanguage();
  const now = useServerNow(60_000);
  const [pickedId, setPickedId] = useState("");
  const expired = esims.filter((esim) => esimStatusAt(esim, now) === "expired");
  const current = esims.filter((esim) => !expired.includes(esim));
  const shown = current.find(({ id }) => id === pickedId) ?? current[0];

  return (
    <>
      {current.length > 1 && (
        <Chips<string>
          label={t.mine}
          options={toOptions(current, language)}
          value={shown?.id}
          onChange={setPickedId}
        />
      )}
      {shown ? (
        <ShownEsim key={shown.id} saved={shown} />
      ) : (
        <EmptyState
          icon="cellular"
          title={t.none}
          detail={t.noneDetail}
          action={{ label: t.buy, onPress: openStore }}
        />
      )}
      {expired.length > 0 && (
        <Section title={t.past}>
          {expired.map((esim) => (
            <EsimRow key={esim.id} esim={esim} />
          ))}
        </Section>
      )}
    </>
  );
}

/** The newest eSIM is open from the start, since this screen is looked for in a hurry. */
export function MyEsimsScreen(): ReactNode {
  const t = useTexts(esimTexts);
  const esims = useRead(esimsQuery);
  return (
    <Screen
      title={t.mine}
      onRefresh={refreshQueries}
      actions={<IconButton icon="add" label={t.buy} onPress={openStore} />}
    >
      <Loaded query={esims}>{(items) => <OwnedEsims esims={items} />}</Loaded>
    </Screen>
  );
}
