import type { Role } from "@/contract/api/users.contract";
import { accountQuery } from "@/core/auth/auth.actions";
import { useSessionStore } from "@/core/auth/session.store";
import { useRead } from "@/presentation/hooks/useRead";

/** The account's role, or the token's until the account has loaded. */
export function useRole(): Role | undefined {
  const tokenRole = useSessionStore((state) => state.session?.role);
  return useRead(accountQuery).data?.role ?? tokenRole;
}
