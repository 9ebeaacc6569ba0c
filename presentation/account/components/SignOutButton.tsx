import { useState, type ReactNode } from "react";
import { signOut } from "@/core/auth/auth.actions";
import { AppText } from "@/presentation/components/AppText";
import { Button } from "@/presentation/components/Button";
import { Sheet } from "@/presentation/components/layout/Sheet";
import { useTexts } from "@/presentation/hooks/useTexts";
import { accountTexts } from "../account.texts";

/** Not a `ConfirmSheet`, since signing out must work offline. */
export function SignOutButton(): ReactNode {
  const t = useTexts(accountTexts);
  const [isAsking, setIsAsking] = useState(false);
  const close = (): void => setIsAsking(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="log-out-outline"
        label={t.signOut}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Sheet
          title={t.signOutQuestion}
          onClose={close}
          footer={
            <>
              <Button variant="danger" label={t.signOut} onPress={signOut} />
              <Button variant="link" label={t.staySignedIn} onPress={close} />
            </>
          }
        >
          <AppText>{t.signOutDetail}</AppText>
        </Sheet>
      )}
    </>
  );
}
