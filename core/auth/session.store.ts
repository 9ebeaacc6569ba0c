import { jwtDecode } from "jwt-decode";
import { create } from "zustand";
import type { AccessClaims, Tokens } from "@/contract/api/auth.contract";
import type { Role } from "@/contract/api/users.contract";
import { vault } from "@/helpers/adapters/vault.adapter";
import { queryClient, restoreSavedQueries } from "../api/query-client";
import { switchAccountStorage } from "./account-storage";

const TOKENS_KEY = "somogo.tokens";

export interface Session extends Tokens {
  userId: string;
  role: Role;
  expiresAt: Date;
}

interface SessionState {
  isRestored: boolean;
  session: Session | undefined;
}

export const useSessionStore = create<SessionState>(() => ({
  isRestored: false,
  session: undefined,
}));

function toSession({ accessToken, refreshToken }: Tokens): Session {
  const { sub, role, exp } = jwtDecode<AccessClaims>(accessToken);
  return {
    accessToken,
    refreshToken,
    userId: sub,
    role,
    expiresAt: new Date(exp * 1000),
  };
}

export async function saveTokens({
  accessToken,
  refreshToken,
}: Tokens): Promise<void> {
  await vault.write(TOKENS_KEY, JSON.stringify({ accessToken, refreshToken }));
  useSessionStore.setState({
    session: toSession({ accessToken, refreshToken }),
  });
}

/** Needs no network, so saved tickets and receipts open in an airport. */
export async function restoreSession(): Promise<void> {
  let session: Session | undefined;
  try {
    const stored = await vault.read(TOKENS_KEY);
    session = stored ? toSession(JSON.parse(stored)) : undefined;
    await switchAccountStorage(session?.userId);
    await restoreSavedQueries();
  } finally {
    useSessionStore.setState({ isRestored: true, session });
  }
}

export async function endSession(): Promise<void> {
  useSessionStore.setState({ session: undefined });
  await Promise.all([
    vault.remove(TOKENS_KEY),
    switchAccountStorage(undefined),
  ]);
  queryClient.clear();
}
