import { dayInAbidjan } from "@/contract/rules/nights";
import { useServerNow } from "@/presentation/hooks/useServerNow";

/** Today in Abidjan, by the server's clock, wherever the phone is. */
export function useToday(): string {
  return dayInAbidjan(useServerNow(300_000));
}
