import { router, useFocusEffect, usePathname } from "expo-router";
import { useCallback, useState, type ReactNode } from "react";
import { View } from "react-native";
import { openWhenReady } from "@/core/notifications/pending-route.store";
import { Wordmark } from "@/presentation/components/Wordmark";
import { useEntryStage, type EntryStage } from "../hooks/useEntryStage";

const STAGE_OF_ROUTE: Record<string, EntryStage> = {
  "auth/sign-in": "signedOut",
  "auth/welcome": "newcomer",
};
const FIRST_ROUTE = {
  signedOut: "/auth/sign-in",
  newcomer: "/auth/welcome",
  inside: "/",
};

function Detour({
  stage,
  isLink,
}: {
  stage: EntryStage;
  isLink: boolean;
}): ReactNode {
  const pathname = usePathname();
  useFocusEffect(
    useCallback(() => {
      if (stage === "restoring") return;
      if (isLink) openWhenReady(pathname);
      if (router.canDismiss()) router.dismissAll();
      router.replace(FIRST_ROUTE[stage]);
    }, [stage, isLink, pathname]),
  );
  return (
    <View className="flex-1 items-center justify-center bg-page">
      <Wordmark height={40} />
    </View>
  );
}

/** Wraps every route: a screen is drawn only at its own stage of signing in. */
export function SessionGate({
  routeName,
  children,
}: {
  routeName: string;
  children: ReactNode;
}): ReactNode {
  const stage = useEntryStage();
  const isAllowed = stage === (STAGE_OF_ROUTE[routeName] ?? "inside");
  // A link is kept for after signing in; the screen from which someone signed out is not.
  const [wasShown, setWasShown] = useState(isAllowed);
  if (isAllowed && !wasShown) setWasShown(true);
  return isAllowed ? children : <Detour stage={stage} isLink={!wasShown} />;
}
