import type { ReactNode } from "react";
import { View } from "react-native";
import type { FamilyRequest } from "@/contract/api/family.contract";
import { formatInstant } from "@/contract/rules/dates";
import { formatXof } from "@/contract/rules/money";
import { formatPhone } from "@/contract/rules/phone";
import {
  acceptRequest,
  declineRequest,
  familyRequestQuery,
} from "@/core/family/family.actions";
import { useReserve } from "@/presentation/checkout/hooks/useReserve";
import { AppText } from "@/presentation/components/AppText";
import { Avatar } from "@/presentation/components/Avatar";
import { Card } from "@/presentation/components/Card";
import { ConfirmButton } from "@/presentation/components/ConfirmButton";
import { FactRows } from "@/presentation/components/FactRows";
import { Notice } from "@/presentation/components/feedback/Notice";
import { QueryScreen } from "@/presentation/components/layout/QueryScreen";
import { Screen } from "@/presentation/components/layout/Screen";
import { Pill } from "@/presentation/components/Pill";
import { WriteButton } from "@/presentation/components/WriteButton";
import { useRead } from "@/presentation/hooks/useRead";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import type { Tone } from "@/presentation/theme/theme";
import { requestTexts } from "../requests.texts";

const TONES: Record<FamilyRequest["status"], Tone> = {
  open: "waiting",
  paid: "success",
  declined: "body",
  lapsed: "body",
};

function RequestDetails({ request }: { request: FamilyRequest }): ReactNode {
  const t = useTexts(requestTexts);
  const language = useLanguage();
  const { id, relativeName, kind, target, amount, status, createdAt } = request;
  const accept = useReserve("topup", acceptRequest);
  const facts = [
    {
      label: t.targets[kind],
      value: kind === "airtime" ? formatPhone(target) : target,
    },
    { label: t.receivedOn, value: formatInstant(createdAt, language) },
  ];

  return (
    <Screen
      title={t.title}
      footer={
        status === "open" && (
          <>
            <WriteButton
              write={accept}
              label={t.accept}
              onPress={() => accept.run({ id })}
            />
            <ConfirmButton
              title={t.declineQuestion}
              detail={t.declineDetail(relativeName)}
              label={t.decline}
              action={() => declineRequest({ id })}
            />
          </>
        )
      }
    >
      <View className="items-center gap-2 py-2">
        <Avatar name={relativeName} size={72} />
        <AppText className="text-center">{t.asks[kind](relativeName)}</AppText>
        <AppText variant="headline">{formatXof(amount, language)}</AppText>
        <Pill label={t.statuses[status]} tone={TONES[status]} />
      </View>
      <Card>
        <FactRows facts={facts} />
      </Card>
      {status === "open" && <Notice text={t.answerGoesBack[kind]} />}
    </Screen>
  );
}

export function RequestScreen({ id }: { id: string }): ReactNode {
  return (
    <QueryScreen
      title={useTexts(requestTexts).title}
      query={useRead(familyRequestQuery(id))}
    >
      {(request) => <RequestDetails request={request} />}
    </QueryScreen>
  );
}
