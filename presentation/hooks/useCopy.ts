import { setStringAsync } from "expo-clipboard";
import { showToast } from "@/core/notifications/toast.store";
import { commonTexts } from "../components/common.texts";
import { useTexts } from "./useTexts";

/** Copies a text, and says whether that worked. */
export function useCopy(): (text: string) => Promise<void> {
  const t = useTexts(commonTexts);
  return async (text) => {
    const isCopied = await setStringAsync(text).catch(() => false);
    showToast(
      isCopied ? { title: t.copied } : { title: t.unexpected, kind: "failure" },
    );
  };
}
