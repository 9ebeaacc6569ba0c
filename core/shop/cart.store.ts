import type { Order } from "@/contract/api/orders.contract";
import type { StoredDestination } from "@/contract/delivery-address";
import { isSameArticle, type Article } from "@/contract/rules/drops";
import { createAccountStore } from "../auth/account-storage";
import type { CartLine } from "./cart-rules";

interface Cart {
  lines: CartLine[];
  /** The address as it is being typed, until an order carries it. */
  draft?: StoredDestination;
  /** When the last order that was taken out of the cart was paid. */
  settledAt: string;
}

export const useCart = createAccountStore<Cart>("cart", {
  lines: [],
  settledAt: "",
});

function editLines(edit: (lines: CartLine[]) => CartLine[]): void {
  useCart.setState(({ lines }) => ({ lines: edit(lines) }));
}

export function setQuantity(article: Article, qty: number): void {
  editLines((lines) =>
    lines.map((line) =>
      isSameArticle(line, article) ? { ...line, qty } : line,
    ),
  );
}

export function putInCart(added: CartLine): void {
  const same = useCart
    .getState()
    .lines.find((line) => isSameArticle(line, added));
  if (same) setQuantity(same, same.qty + added.qty);
  else editLines((lines) => [...lines, added]);
}

export function takeOutOfCart(article: Article): void {
  editLines((lines) => lines.filter((line) => !isSameArticle(line, article)));
}

/** Follows the server rather than the Payment screen, which the buyer may never come back to. */
export function settleCart(order: Order | null): void {
  if (!order?.paidAt || order.paidAt <= useCart.getState().settledAt) return;
  order.items.forEach(takeOutOfCart);
  useCart.setState({ settledAt: order.paidAt });
}
