import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import {
  deletionSchema,
  type DeletionOutlook,
} from "@/contract/api/deletion.contract";
import type { RefusalBody } from "@/contract/endpoint";
import { formatXof } from "@/contract/rules/money";
import {
  deleteAccount,
  deletionOutlookQuery,
} from "@/core/account/account.actions";
import { showToast } from "@/core/notifications/toast.store";
import { AppText } from "@/presentation/components/AppText";
import { Card } from "@/presentation/components/Card";
import { FactRows } from "@/presentation/components/FactRows";
import { EmptyState } from "@/presentation/components/feedback/EmptyState";
import { Loaded } from "@/presentation/components/feedback/Loaded";
import { TextField } from "@/presentation/components/forms/TextField";
import { Icon } from "@/presentation/components/Icon";
import { Screen } from "@/presentation/components/layout/Screen";
import { WriteButton } from "@/presentation/components/WriteButton";
import { useRead } from "@/presentation/hooks/useRead";
import { useSchemaForm } from "@/presentation/hooks/useSchemaForm";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { useWrite } from "@/presentation/hooks/useWrite";
import { deletionTexts } from "../deletion.texts";

const CONSEQUENCES = [
  ["signedOut", "log-out-outline"],
  ["documentsLost", "receipt-outline"],
  ["purchasesEnd", "cube-outline"],
  ["erased", "trash-outline"],
] as const;

function Blocker({ message, route }: RefusalBody): ReactNode {
  const t = useTexts(deletionTexts);
  return (
    <EmptyState
      icon="bed"
      color="waiting"
      title={t.blocked}
      detail={message}
      action={
        route
          ? { label: t.seeStay, onPress: () => router.push(route) }
          : undefined
      }
    />
  );
}

function MoneyOwed({ owed }: Pick<DeletionOutlook, "owed">): ReactNode {
  const t = useTexts(deletionTexts);
  const language = useLanguage();
  return (
    <Card className="gap-3 border border-waiting p-4">
      <AppText variant="cardTitle">{t.owed}</AppText>
      <FactRows
        facts={owed.map(({ kind, amount }) => ({
          label: t.owedKinds[kind],
          value: formatXof(amount, language),
        }))}
      />
      <AppText variant="caption" color="body">
        {t.owedDetail}
      </AppText>
    </Card>
  );
}

function DeletionForm(): ReactNode {
  const t = useTexts(deletionTexts);
  const form = useSchemaForm(deletionSchema, { confirmation: "" });
  // The screen is gone by the time the write ends, so `onSuccess` would never run.
  const deletion = useWrite(async (confirmation: string) => {
    await deleteAccount({ confirmation });
    showToast({ title: t.done });
  });

  return (
    <>
      <Card>
        <AppText variant="cardTitle">{t.final}</AppText>
        {CONSEQUENCES.map(([consequence, icon]) => (
          <View key={consequence} className="flex-row gap-3">
            <Icon name={icon} color="muted" size={20} />
            <AppText variant="caption" color="body" className="flex-1">
              {t[consequence]}
            </AppText>
          </View>
        ))}
      </Card>
      <TextField
        control={form.control}
        name="confirmation"
        label={t.confirmation}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <WriteButton
        write={deletion}
        variant="danger"
        label={t.confirm}
        onPress={form.handleSubmit(({ confirmation }) =>
          deletion.run(confirmation),
        )}
      />
    </>
  );
}

export function DeleteAccountScreen(): ReactNode {
  // Never from the cache: what is owed must be today's figure.
  const outlook = useRead(deletionOutlookQuery, { gcTime: 0, staleTime: 0 });
  return (
    <Screen title={useTexts(deletionTexts).title}>
      <Loaded query={outlook}>
        {({ blocker, owed }) =>
          blocker ? (
            <Blocker {...blocker} />
          ) : (
            <>
              {owed.length > 0 && <MoneyOwed owed={owed} />}
              <DeletionForm />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
