import type { PaymentMethod } from "@/contract/api/payments.contract";
import { createAccountStore } from "../auth/account-storage";

interface CheckoutState {
  lastMethod?: PaymentMethod;
  /** The Payment screen to reopen if the app is killed while the user is in their wallet's app. */
  unfinishedRoute?: string;
}

export const useCheckoutStore = createAccountStore<CheckoutState>(
  "checkout",
  {},
);
