import { useState, type ReactNode } from "react";
import {
  formatIdentifier,
  type SignInMethod,
} from "@/contract/api/auth.contract";
import type { User } from "@/contract/api/users.contract";
import {
  removeIdentifier,
  sendIdentifierCode,
  setIdentifier,
} from "@/core/account/account.actions";
import { accountQuery } from "@/core/auth/auth.actions";
import { configQuery } from "@/core/system/system.actions";
import { authTexts } from "@/presentation/auth/auth.texts";
import { CodeForm } from "@/presentation/auth/components/CodeForm";
import { IdentifierForm } from "@/presentation/auth/components/IdentifierForm";
import { AppText } from "@/presentation/components/AppText";
import { Card } from "@/presentation/components/Card";
import { ConfirmButton } from "@/presentation/components/ConfirmButton";
import { FactRows } from "@/presentation/components/FactRows";
import { Loaded } from "@/presentation/components/feedback/Loaded";
import { Notice } from "@/presentation/components/feedback/Notice";
import { Screen } from "@/presentation/components/layout/Screen";
import { goBack } from "@/presentation/components/layout/ScreenFrame";
import { Section } from "@/presentation/components/layout/Section";
import { Sheet } from "@/presentation/components/layout/Sheet";
import { useRead } from "@/presentation/hooks/useRead";
import { useTexts } from "@/presentation/hooks/useTexts";
import { settingsTexts } from "../settings.texts";

interface Props {
  method: SignInMethod;
  user: User;
}

function CurrentIdentifier({ method, user }: Props): ReactNode {
  const t = useTexts(settingsTexts);
  const current = user[method];
  const other = method === "phone" ? user.email : user.phone;
  if (!current) return null;

  return (
    <Card>
      <FactRows
        facts={[{ label: t[method].current, value: formatIdentifier(current) }]}
      />
      {other && (
        <ConfirmButton
          title={formatIdentifier(current)}
          detail={t.removalDetail(formatIdentifier(other))}
          label={t[method].remove}
          action={() => removeIdentifier({ method })}
        />
      )}
    </Card>
  );
}

function NewIdentifier({ method, user }: Props): ReactNode {
  const t = useTexts(settingsTexts);
  const { codeTitle } = useTexts(authTexts);
  const methods = useRead(configQuery).data?.signInMethods;
  const [identifier, setTyped] = useState<string>();
  const closeSheet = (): void => setTyped(undefined);
  if (methods?.includes(method) === false)
    return <Notice text={t.smsUnavailable} />;

  return (
    <Section title={t[method][user[method] ? "replace" : "add"]}>
      <AppText>{t.codeNeeded}</AppText>
      <IdentifierForm
        methods={[method]}
        sendCode={sendIdentifierCode}
        onSent={setTyped}
      />
      {identifier && (
        <Sheet title={codeTitle} onClose={closeSheet}>
          <CodeForm
            identifier={identifier}
            sendCode={sendIdentifierCode}
            verify={(code) => setIdentifier({ identifier, code })}
            onVerified={() => {
              closeSheet();
              goBack();
            }}
          />
        </Sheet>
      )}
    </Section>
  );
}

export function IdentifierScreen({ method }: Pick<Props, "method">): ReactNode {
  return (
    <Screen title={useTexts(settingsTexts)[method].title}>
      <Loaded query={useRead(accountQuery)}>
        {(user) => (
          <>
            <CurrentIdentifier method={method} user={user} />
            <NewIdentifier method={method} user={user} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
