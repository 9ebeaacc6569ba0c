import {
  OfflineError,
  RefusalError,
  SlowCallError,
} from "@/core/api/api-error";
import { commonTexts } from "../components/common.texts";
import { useTexts } from "./useTexts";

export function useErrorText(
  error: Error | null,
  during: "read" | "write" = "read",
): string | undefined {
  const t = useTexts(commonTexts);
  if (!error) return undefined;
  if (error instanceof RefusalError) return error.message;
  if (error instanceof SlowCallError)
    return during === "write" ? t.inProgress : t.slowNetwork;
  return error instanceof OfflineError ? t.connectionLost : t.unexpected;
}
