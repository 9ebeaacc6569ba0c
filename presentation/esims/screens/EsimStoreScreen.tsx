import { router } from "expo-router";
import { useDeferredValue, useMemo, useState, type ReactNode } from "react";
import type { EsimDestination } from "@/contract/api/esims.contract";
import type { Language } from "@/contract/language";
import { formatXof } from "@/contract/rules/money";
import {
  destinationsQuery,
  type Destinations,
} from "@/core/esims/esims.actions";
import { countryName } from "@/helpers/countries";
import { SearchBox } from "@/presentation/components/forms/SearchBox";
import { Icon } from "@/presentation/components/Icon";
import { Button } from "@/presentation/components/Button";
import { ListScreen } from "@/presentation/components/layout/ListScreen";
import { Section } from "@/presentation/components/layout/Section";
import { RowCard } from "@/presentation/components/RowCard";
import { useRead } from "@/presentation/hooks/useRead";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { FlagDisc } from "../components/FlagDisc";
import { esimTexts } from "../esims.texts";

interface Row extends EsimDestination {
  id: string;
  /** On the first row of a group. */
  heading?: "popular" | "others";
}

const toRows = (
  destinations: EsimDestination[],
  heading?: Row["heading"],
): Row[] =>
  destinations.map((destination, index) => ({
    ...destination,
    id: destination.country,
    heading: index === 0 ? heading : undefined,
  }));

function listRows(
  { all, search }: Destinations,
  typed: string,
  language: Language,
): Row[] {
  if (typed) return toRows(search(typed));
  const { compare } = new Intl.Collator(language);
  const others = all
    .filter(({ isPopular }) => !isPopular)
    .sort((a, b) =>
      compare(
        countryName(a.country, language),
        countryName(b.country, language),
      ),
    );
  return [
    ...toRows(
      all.filter(({ isPopular }) => isPopular),
      "popular",
    ),
    ...toRows(others, "others"),
  ];
}

export function EsimStoreScreen(): ReactNode {
  const t = useTexts(esimTexts);
  const language = useLanguage();
  const [search, setSearch] = useState("");
  const typed = useDeferredValue(search.trim());
  const { data, error, refetch } = useRead(destinationsQuery);
  const rows = useMemo(
    () => data && listRows(data, typed, language),
    [data, typed, language],
  );

  return (
    <ListScreen
      title={t.store}
      actions={
        <Button
          variant="link"
          compact
          label={t.mine}
          onPress={() => router.navigate("/esims")}
        />
      }
      header={
        <SearchBox
          label={t.searchLabel}
          maxLength={60}
          value={search}
          onChangeText={setSearch}
        />
      }
      list={{ data: rows, error, refetch }}
      empty={{
        icon: "earth",
        title: t.noDestination,
        detail: t.noDestinationDetail,
      }}
      renderItem={({ country, fromXof, heading }) => {
        const card = (
          <RowCard
            leading={<FlagDisc country={country} />}
            title={countryName(country, language)}
            detail={t.from(formatXof(fromXof, language))}
            trailing={<Icon name="chevron-forward" color="muted" size={18} />}
            onPress={() => router.push(`/esims/store/${country}`)}
          />
        );
        return heading ? <Section title={t[heading]}>{card}</Section> : card;
      }}
    />
  );
}
