import { create } from "zustand";

export interface Toast {
  title: string;
  body?: string;
  kind?: "success" | "failure" | "news";
  onPress?(): void;
}

export const useToastStore = create<{ toast?: Toast }>(() => ({}));

export function showToast(toast: Toast | undefined): void {
  useToastStore.setState({ toast });
}
