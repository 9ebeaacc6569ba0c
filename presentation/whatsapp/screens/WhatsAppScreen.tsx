import { useState, type ReactNode } from "react";
import { Linking, View } from "react-native";
import {
  chatUrl,
  type ChatInvitation,
  type WhatsAppStatus,
} from "@/contract/api/whatsapp.contract";
import { formatInstant } from "@/contract/rules/dates";
import { formatPhone } from "@/contract/rules/phone";
import {
  requestLinkCode,
  unlinkWhatsApp,
  whatsAppStatusQuery,
} from "@/core/whatsapp/whatsapp.actions";
import { AppText } from "@/presentation/components/AppText";
import { Button } from "@/presentation/components/Button";
import { ConfirmButton } from "@/presentation/components/ConfirmButton";
import { IconDisc } from "@/presentation/components/Icon";
import { QueryScreen } from "@/presentation/components/layout/QueryScreen";
import { Screen } from "@/presentation/components/layout/Screen";
import { RowCard } from "@/presentation/components/RowCard";
import { WriteButton } from "@/presentation/components/WriteButton";
import { useRead } from "@/presentation/hooks/useRead";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { useWrite } from "@/presentation/hooks/useWrite";
import { ChatCodeSheet } from "../components/ChatCodeSheet";
import { ChatExample } from "../components/ChatExample";
import { whatsAppTexts } from "../whatsapp.texts";

const TITLE = "WhatsApp";

function Unlinked(): ReactNode {
  const t = useTexts(whatsAppTexts);
  const [invitation, setInvitation] = useState<ChatInvitation>();
  const invite = useWrite(requestLinkCode, {
    onSuccess: (fresh) => setInvitation(fresh),
  });

  return (
    <Screen
      title={TITLE}
      footer={
        <WriteButton
          write={invite}
          label={t.link}
          onPress={() => invite.run({})}
        />
      }
    >
      <View className="items-center py-4">
        <IconDisc name="logo-whatsapp" color="success" size={88} />
      </View>
      <ChatExample />
      {invitation && (
        <ChatCodeSheet
          {...invitation}
          title={t.link}
          instructions={t.sendCode(formatPhone(invitation.number))}
          onClose={() => setInvitation(undefined)}
        />
      )}
    </Screen>
  );
}

function Linked({
  number,
  link: { phone, linkedAt },
}: {
  number: string;
  link: NonNullable<WhatsAppStatus["link"]>;
}): ReactNode {
  const t = useTexts(whatsAppTexts);
  const language = useLanguage();

  return (
    <Screen
      title={TITLE}
      footer={
        <Button
          icon="logo-whatsapp"
          label={t.open}
          onPress={() => Linking.openURL(chatUrl(number, t.helpWord))}
        />
      }
    >
      <RowCard
        leading={<IconDisc name="checkmark" color="success" size={56} />}
        title={t.linked}
        detail={phone ? formatPhone(phone) : t.hiddenNumber}
      >
        <AppText variant="caption">
          {t.since(formatInstant(linkedAt, language, "date"))}
        </AppText>
      </RowCard>
      <ChatExample />
      <ConfirmButton
        title={t.unlinkQuestion}
        detail={t.unlinkDetail}
        label={t.unlink}
        action={() => unlinkWhatsApp({})}
      />
    </Screen>
  );
}

export function WhatsAppScreen(): ReactNode {
  // The link is made in another app, so coming back from it must ask again.
  const status = useRead(whatsAppStatusQuery, { staleTime: 0 });
  return (
    <QueryScreen title={TITLE} query={status}>
      {({ number, link }) =>
        link ? <Linked number={number} link={link} /> : <Unlinked />
      }
    </QueryScreen>
  );
}
