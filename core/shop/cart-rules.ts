import type { ListedDrop, ShopProduct } from "@/contract/api/drops.contract";
import type { OrderItem, Shopper } from "@/contract/api/orders.contract";
import {
  countUnits,
  isSameArticle,
  MAX_UNITS_PER_DROP,
} from "@/contract/rules/drops";

/** It keeps its name and picture, so that it can be named after its drop has ended. */
export interface CartLine extends OrderItem {
  dropId: string;
}

/** `qty` is what can be ordered now, which may be nothing. */
export interface ReviewedLine extends CartLine {
  maxQty: number;
  problem?: "saleOver" | "soldOut" | "fewerLeft" | "overLimit";
}

/** What the buyer's own unpaid order holds is still theirs to order. */
export function unitsAvailable(
  product: ShopProduct,
  size: string,
  { lastOrder }: Shopper,
): number {
  const held = lastOrder?.status === "pending_payment" ? lastOrder.items : [];
  const own = held.find((item) =>
    isSameArticle(item, { productId: product.id, size }),
  );
  return (product.stockBySize[size] ?? 0) + (own?.qty ?? 0);
}

/** How many more units of a drop the buyer may take, besides these lines. */
export function allowanceLeft(
  dropId: string,
  lines: CartLine[],
  { boughtByDrop }: Shopper,
): number {
  const inCart = countUnits(lines.filter((line) => line.dropId === dropId));
  return Math.max(0, MAX_UNITS_PER_DROP - (boughtByDrop[dropId] ?? 0) - inCart);
}

/** Holds a cart up to today's prices, stock and limits. */
export function reviewCart(
  lines: CartLine[],
  drops: ListedDrop[],
  shopper: Shopper,
): ReviewedLine[] {
  const onSale = drops.flatMap(({ products }) => products);
  const reviewed: ReviewedLine[] = [];
  for (const line of lines) {
    const product = onSale.find(({ id }) => id === line.productId);
    if (!product) {
      reviewed.push({ ...line, qty: 0, maxQty: 0, problem: "saleOver" });
      continue;
    }
    const available = unitsAvailable(product, line.size, shopper);
    const qty = Math.min(
      line.qty,
      available,
      allowanceLeft(line.dropId, reviewed, shopper),
    );
    const shortage = available === 0 ? "soldOut" : "fewerLeft";
    reviewed.push({
      ...toCartLine(product, line.size, qty),
      maxQty: available,
      ...(qty < line.qty && {
        problem: qty === available ? shortage : "overLimit",
      }),
    });
  }
  return reviewed.map((line) => ({
    ...line,
    maxQty: Math.min(
      line.maxQty,
      line.qty + allowanceLeft(line.dropId, reviewed, shopper),
    ),
  }));
}

export function toCartLine(
  { id, dropId, name, images, priceXof }: ShopProduct,
  size: string,
  qty: number,
): CartLine {
  return {
    productId: id,
    dropId,
    name,
    image: images[0] ?? "",
    unitPrice: priceXof,
    size,
    qty,
  };
}
