import { router } from "expo-router";
import type { ReactNode } from "react";
import {
  requestRoute,
  type FamilyRequest,
} from "@/contract/api/family.contract";
import { formatXof } from "@/contract/rules/money";
import { Icon, IconDisc } from "@/presentation/components/Icon";
import { RowCard } from "@/presentation/components/RowCard";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { requestTexts } from "../requests.texts";

export function RequestRow({ request }: { request: FamilyRequest }): ReactNode {
  const t = useTexts(requestTexts);
  const { id, kind, relativeName, amount } = request;
  return (
    <RowCard
      leading={<IconDisc name="logo-whatsapp" color="success" />}
      title={t.asks[kind](relativeName)}
      isSentence
      detail={formatXof(amount, useLanguage())}
      trailing={<Icon name="chevron-forward" color="muted" size={18} />}
      onPress={() => router.push(requestRoute(id))}
    />
  );
}
