import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { Pin } from "@/contract/rules/pin";

/** Asks for the permission and the position on `mutate`, never before. */
export function usePosition(
  accuracy: "Balanced" | "High",
  onFound?: (pin: Pin) => void,
): UseMutationResult<Pin, Error, void> {
  return useMutation({
    mutationFn: async () =>
      (await import("@/helpers/adapters/location.adapter")).currentPosition(
        accuracy,
      ),
    networkMode: "always",
    onSuccess: (pin) => onFound?.(pin),
  });
}
