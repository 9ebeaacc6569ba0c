import { openURL } from "expo-linking";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import type { EsimOrder } from "@/contract/api/esims.contract";
import { installLink } from "@/core/esims/esim-rules";
import { showToast } from "@/core/notifications/toast.store";
import { AppText } from "@/presentation/components/AppText";
import { Button } from "@/presentation/components/Button";
import { Card } from "@/presentation/components/Card";
import { CopyRow } from "@/presentation/components/CopyRow";
import { Notice } from "@/presentation/components/feedback/Notice";
import { useIsOnline } from "@/presentation/hooks/useIsOnline";
import { useTexts } from "@/presentation/hooks/useTexts";
import { esimTexts } from "../esims.texts";
import { useEsimStatus } from "../hooks/useEsimStatus";
import { ActivationQr } from "./ActivationQr";

const MANUAL_FIELDS = [
  "activationCode",
  "smdpAddress",
  "confirmationCode",
  "activation",
  "apn",
] as const;

function InstallButton({ activation }: { activation: string }): ReactNode {
  const t = useTexts(esimTexts);
  const link = installLink(Platform, activation);
  if (!link) return null;
  // It stays on when our server is out of reach: installing needs only the supplier's.
  return (
    <Button
      icon="download-outline"
      label={t.install}
      onPress={() =>
        openURL(link).catch(() =>
          showToast({
            kind: "failure",
            title: t.install,
            body: t.installFailed,
          }),
        )
      }
    />
  );
}

/** The three ways to install: the QR code, the system's link and manual entry. */
export function ActivationCard({ esim }: { esim: EsimOrder }): ReactNode {
  const t = useTexts(esimTexts);
  const isOnline = useIsOnline();
  const status = useEsimStatus(esim);
  if (!esim.activation || status === "pending") return null;

  return (
    <Card>
      <ActivationQr activation={esim.activation} />
      <AppText variant="caption" className="text-center">
        {
          {
            issued: t.scan,
            installed: t.alreadyUsed,
            expired: t.noLongerValid,
          }[status]
        }
      </AppText>
      {status === "issued" && (
        <>
          <InstallButton activation={esim.activation} />
          {!isOnline && <Notice text={t.installNeedsNetwork} />}
          {esim.needsConfirmationCode && (
            <Notice tone="accent" text={t.needsConfirmationCode} />
          )}
        </>
      )}
      {MANUAL_FIELDS.map((field) =>
        esim[field] ? (
          <CopyRow key={field} label={t[field]} value={esim[field]} />
        ) : null,
      )}
    </Card>
  );
}
