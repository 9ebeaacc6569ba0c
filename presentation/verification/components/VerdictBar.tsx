import { useState, type ReactNode } from "react";
import { View } from "react-native";
import type { ReviewedProperty } from "@/contract/api/properties.contract";
import { showToast } from "@/core/notifications/toast.store";
import { Button } from "@/presentation/components/Button";
import { goBack } from "@/presentation/components/layout/ScreenFrame";
import { useTexts } from "@/presentation/hooks/useTexts";
import { verificationTexts } from "../verification.texts";
import { TakeDownSheet, VerifySheet } from "./VerdictSheets";

type Verdict = "verify" | "reject" | "suspend";

const VERDICTS: Record<ReviewedProperty["status"], Verdict[]> = {
  draft: [],
  pending: ["reject", "verify"],
  verified: ["suspend"],
  rejected: ["verify"],
  suspended: ["verify"],
};

export function VerdictBar({
  property,
}: {
  property: ReviewedProperty;
}): ReactNode {
  const t = useTexts(verificationTexts);
  const [chosen, setChosen] = useState<Verdict>();
  const sheet = {
    property,
    onClose: () => setChosen(undefined),
    onDone() {
      setChosen(undefined);
      showToast({ title: t.hostTold });
      goBack();
    },
  };

  return (
    <>
      <View className="flex-row gap-3">
        {VERDICTS[property.status].map((verdict) => (
          <View key={verdict} className="flex-1">
            <Button
              variant={verdict === "verify" ? "primary" : "danger"}
              label={t[verdict]}
              onPress={() => setChosen(verdict)}
            />
          </View>
        ))}
      </View>
      {chosen &&
        (chosen === "verify" ? (
          <VerifySheet {...sheet} />
        ) : (
          <TakeDownSheet verdict={chosen} {...sheet} />
        ))}
    </>
  );
}
