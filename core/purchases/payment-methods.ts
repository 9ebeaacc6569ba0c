import type { PaymentMethod } from "@/contract/api/payments.contract";
import type { Purchase } from "@/contract/api/purchases.contract";
import type { User } from "@/contract/api/users.contract";

export interface MethodOption {
  method: PaymentMethod;
  isUsable: boolean;
}

export function methodOptions(
  offered: PaymentMethod[],
  purchase: Purchase,
  user: User,
): MethodOption[] {
  return offered
    .filter((method) => method !== "balance" || purchase.purpose !== "wallet")
    .map((method) => ({
      method,
      isUsable: method !== "balance" || user.balanceXof >= purchase.amount,
    }));
}

/** The user's own choice, else what they used last, else what is usual where they live. */
export function selectMethod(
  options: MethodOption[],
  user: User,
  ...wishes: (PaymentMethod | undefined)[]
): PaymentMethod | undefined {
  const usable = options
    .filter(({ isUsable }) => isUsable)
    .map(({ method }) => method);
  const usual: PaymentMethod[] = [
    "balance",
    user.country === "CI" ? "wave" : "card",
  ];
  return (
    [...wishes, ...usual].find((method) => method && usable.includes(method)) ??
    usable[0]
  );
}
