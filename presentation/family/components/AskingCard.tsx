import { useState, type ReactNode } from "react";
import { View } from "react-native";
import type { Relative } from "@/contract/api/family.contract";
import { chatUrl, type ChatInvitation } from "@/contract/api/whatsapp.contract";
import { formatPhone } from "@/contract/rules/phone";
import { inviteRelative, revokeInvitation } from "@/core/family/family.actions";
import { AppText } from "@/presentation/components/AppText";
import { Card } from "@/presentation/components/Card";
import { ConfirmButton } from "@/presentation/components/ConfirmButton";
import { IconDisc } from "@/presentation/components/Icon";
import { Pill } from "@/presentation/components/Pill";
import { WriteButton } from "@/presentation/components/WriteButton";
import { useTexts } from "@/presentation/hooks/useTexts";
import { useWrite } from "@/presentation/hooks/useWrite";
import { ChatCodeSheet } from "@/presentation/whatsapp/components/ChatCodeSheet";
import { familyTexts } from "../family.texts";

interface Props {
  relative: Relative;
}

function Invite({ relative: { id, name, phone } }: Props): ReactNode {
  const t = useTexts(familyTexts);
  const [invitation, setInvitation] = useState<ChatInvitation>();
  const invite = useWrite(inviteRelative, {
    onSuccess: (fresh) => setInvitation(fresh),
  });
  return (
    <>
      <AppText variant="caption">{t.askingOff(name)}</AppText>
      <WriteButton
        write={invite}
        variant="secondary"
        compact
        label={t.invite}
        onPress={() => invite.run({ id })}
      />
      {invitation && (
        <ChatCodeSheet
          title={t.asking}
          instructions={t.shareCode(name, formatPhone(invitation.number))}
          code={invitation.code}
          url={chatUrl(phone, t.invitation(invitation.url))}
          onClose={() => setInvitation(undefined)}
        />
      )}
    </>
  );
}

function Revoke({ relative: { id, name } }: Props): ReactNode {
  const t = useTexts(familyTexts);
  return (
    <>
      <AppText variant="caption">{t.askingOn(name)}</AppText>
      <ConfirmButton
        variant="secondary"
        title={t.asking}
        detail={t.revokeDetail(name)}
        label={t.revoke}
        action={() => revokeInvitation({ id })}
      />
    </>
  );
}

/** Whether a relative may ask for top-ups on WhatsApp. */
export function AskingCard({ relative }: Props): ReactNode {
  const t = useTexts(familyTexts);
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconDisc name="logo-whatsapp" color="success" />
        <View className="flex-1 gap-1">
          <AppText variant="strong">{t.asking}</AppText>
          {relative.canAsk && <Pill label={t.allowed} tone="success" />}
        </View>
      </View>
      {relative.canAsk ? (
        <Revoke relative={relative} />
      ) : (
        <Invite relative={relative} />
      )}
    </Card>
  );
}
