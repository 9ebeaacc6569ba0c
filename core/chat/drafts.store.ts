import { createAccountStore } from "../auth/account-storage";

/** What was typed and not yet sent, by conversation id. */
export const useDraftsStore = createAccountStore<
  Record<string, string | undefined>
>("chat-drafts", {});

export function saveDraft(conversationId: string, text: string): void {
  useDraftsStore.setState({ [conversationId]: text || undefined });
}
