import { useQuery } from "@tanstack/react-query";
import { accountQuery } from "@/core/auth/auth.actions";
import { useSessionStore } from "@/core/auth/session.store";

export type EntryStage = "restoring" | "signedOut" | "newcomer" | "inside";

export function useEntryStage(): EntryStage {
  const isRestored = useSessionStore((state) => state.isRestored);
  const isSignedIn = useSessionStore((state) => state.session !== undefined);
  const { data: isNameless } = useQuery({
    ...accountQuery,
    enabled: false,
    select: ({ name }) => name === "",
  });
  if (!isRestored) return "restoring";
  if (!isSignedIn) return "signedOut";
  return isNameless ? "newcomer" : "inside";
}
