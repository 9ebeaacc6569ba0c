import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import {
  relativeRoute,
  type Family,
  type Relative,
} from "@/contract/api/family.contract";
import { formatInstant } from "@/contract/rules/dates";
import { formatXof } from "@/contract/rules/money";
import { formatPhone } from "@/contract/rules/phone";
import { familyQuery } from "@/core/family/family.actions";
import { AppText } from "@/presentation/components/AppText";
import { Avatar } from "@/presentation/components/Avatar";
import { Button } from "@/presentation/components/Button";
import { EmptyState } from "@/presentation/components/feedback/EmptyState";
import { Loaded } from "@/presentation/components/feedback/Loaded";
import { Screen } from "@/presentation/components/layout/Screen";
import { Section } from "@/presentation/components/layout/Section";
import { RowCard } from "@/presentation/components/RowCard";
import { useIsOnline } from "@/presentation/hooks/useIsOnline";
import { useRead } from "@/presentation/hooks/useRead";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { MonthlyRow } from "../components/MonthlyRow";
import { RelativeSheet } from "../components/RelativeSheet";
import { RequestRow } from "../components/RequestRow";
import { familyTexts } from "../family.texts";
import { monthlyTexts } from "../monthly.texts";

function RelativeRow({ relative }: { relative: Relative }): ReactNode {
  const language = useLanguage();
  const { id, name, phone, meter, lastTopUp } = relative;
  return (
    <RowCard
      leading={<Avatar name={name} />}
      title={name}
      detail={phone ? formatPhone(phone) : (meter ?? "")}
      trailing={
        lastTopUp && (
          <>
            <AppText variant="label">
              {formatXof(lastTopUp.amount, language)}
            </AppText>
            <AppText variant="small">
              {formatInstant(lastTopUp.createdAt, language, "dayMonth")}
            </AppText>
          </>
        )
      }
      onPress={() => router.push(relativeRoute(id))}
    />
  );
}

function FamilyLists({ relatives, monthly, requests }: Family): ReactNode {
  const t = useTexts(familyTexts);
  const { title } = useTexts(monthlyTexts);
  return (
    <>
      {requests.map((request) => (
        <RequestRow key={request.id} request={request} />
      ))}
      {relatives.map((relative) => (
        <RelativeRow key={relative.id} relative={relative} />
      ))}
      {relatives.length === 0 && (
        <EmptyState icon="people-outline" {...t.empty} />
      )}
      {monthly.length > 0 && (
        <Section title={title}>
          {monthly.map((one) => (
            <MonthlyRow key={one.id} monthly={one} />
          ))}
        </Section>
      )}
    </>
  );
}

export function FamilyScreen(): ReactNode {
  const t = useTexts(familyTexts);
  const family = useRead(familyQuery);
  const isOnline = useIsOnline();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen
      title={t.title}
      onRefresh={family.refetch}
      footer={
        <Button
          icon="person-add"
          label={t.add}
          disabled={!isOnline}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <Loaded query={family}>{(lists) => <FamilyLists {...lists} />}</Loaded>
      {isAdding && (
        <RelativeSheet title={t.add} onClose={() => setIsAdding(false)} />
      )}
    </Screen>
  );
}
