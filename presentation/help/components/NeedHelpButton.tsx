import { router } from "expo-router";
import type { ReactNode } from "react";
import { helpRoute } from "@/contract/rules/routes";
import { Button } from "@/presentation/components/Button";
import { useTexts } from "@/presentation/hooks/useTexts";
import { helpTexts } from "../help.texts";

export function NeedHelpButton({
  purchaseId,
}: {
  purchaseId: string;
}): ReactNode {
  return (
    <Button
      variant="link"
      icon="help-buoy-outline"
      label={useTexts(helpTexts).title}
      onPress={() => router.push(helpRoute(purchaseId))}
    />
  );
}
