import type { Order, OrderRequest } from "@/contract/api/orders.contract";
import type { StoredDestination } from "@/contract/delivery-address";
import {
  ABIDJAN_DELIVERY_XOF,
  countUnits,
  dropStatus,
  type Article,
  MAX_UNITS_PER_DROP,
  subtotalOf,
} from "@/contract/rules/drops";
import { violates, type Transaction } from "@/server/platform/database";
import type { Platform } from "@/server/platform/platform.interface";
import { found } from "@/server/platform/refusal";
import { shareLookups } from "@/server/platform/shared-read";
import type { Reservation } from "../purchases/product.interface";
import {
  lockOtherUnpaid,
  type NewPurchase,
} from "../purchases/purchases.queries";
import type { Buyer, Purchases } from "../purchases/purchases.service";
import {
  countBought,
  findOrder,
  insertOrder,
  markReleased,
  type NewOrder,
  type OrderLine,
} from "./orders.queries";
import {
  countryNotServed,
  describeOrder,
  notOpenYet,
  overDropLimit,
  saleOver,
  soldOut,
  stockJustMoved,
  unknownArticle,
} from "./orders.texts";
import {
  findOffers,
  lockStock,
  moveStock,
  STOCK_CONSTRAINT,
  type Offer,
} from "./stock.queries";
import { findDeliveryFee } from "./zones.queries";

type Cart = StoredDestination & Pick<OrderRequest, "items">;
type WantedOffer = Offer & { qty: number };

type PlaceOrder = (buyer: Buyer, request: OrderRequest) => Promise<Order>;

function checkDropLimit(
  wanted: WantedOffer[],
  boughtByDrop: Record<string, number>,
): void {
  for (const offer of wanted) {
    const bought = boughtByDrop[offer.dropId] ?? 0;
    const asked = countUnits(
      wanted.filter(({ dropId }) => dropId === offer.dropId),
    );
    if (bought + asked > MAX_UNITS_PER_DROP) throw overDropLimit(offer, bought);
  }
}

function toLine({
  productId,
  size,
  qty,
  unitPrice,
  name,
  image,
  stockId,
  dropId,
}: WantedOffer): OrderLine {
  return { productId, size, qty, unitPrice, name, image, stockId, dropId };
}

/** Plugs orders into the purchase life cycle. */
export function sellOrders(
  { db, clock }: Platform,
  purchases: Purchases,
): PlaceOrder {
  const findOffer = shareLookups((wanted: (Article & { userId: string })[]) =>
    findOffers(db, wanted),
  );

  /** Takes no lock, so once a size is gone the rest of the crowd is answered without queueing for it. */
  async function checkOffers(
    userId: string,
    items: Cart["items"],
  ): Promise<WantedOffer[]> {
    const offers = await Promise.all(
      items.map((item) => findOffer({ ...item, userId })),
    );
    const wanted = new Map<number, WantedOffer>();
    items.forEach((item, index) => {
      const offer = offers[index];
      if (!offer) throw unknownArticle(index, item.size);
      const status = dropStatus(offer, clock.now());
      if (status === "upcoming") throw notOpenYet(index, offer);
      if (status === "ended" || !offer.isListed) throw saleOver(index, offer);
      const qty = item.qty + (wanted.get(offer.stockId)?.qty ?? 0);
      if (qty > offer.available) throw soldOut(index, offer, offer.available);
      wanted.set(offer.stockId, { ...offer, qty });
    });
    return [...wanted.values()];
  }

  async function feeFor({ zone, address }: StoredDestination): Promise<number> {
    if (zone === "abidjan") return ABIDJAN_DELIVERY_XOF;
    const fee = await findDeliveryFee(db, address.country ?? "");
    if (fee === undefined) throw countryNotServed();
    return fee;
  }

  /** A refusal rolls everything back, so the order being replaced keeps its hold. */
  async function hold(
    tx: Transaction,
    purchase: NewPurchase,
    wanted: WantedOffer[],
    order: NewOrder,
  ): Promise<Order> {
    const [replaced, bought] = await Promise.all([
      lockOtherUnpaid(tx, purchase, "order"),
      countBought(tx, purchase.userId),
    ]);
    checkDropLimit(wanted, bought);
    const placed = insertOrder(tx, purchase, order);
    for (const unpaid of replaced) {
      lockStock(tx, [
        ...wanted,
        ...found(await findOrder(tx, unpaid.id)).items,
      ]);
      await purchases.fail(tx, unpaid, "abandoned");
    }
    // Last, and sent with the commit: the row that everyone wants is never locked across a round trip.
    moveStock(tx, "take", wanted);
    return placed;
  }

  async function price(
    userId: string,
    cart: Cart,
    onHeld?: (order: Order) => void,
  ): Promise<Reservation> {
    const deliveryFee = await feeFor(cart);
    const wanted = await checkOffers(userId, cart.items);
    const order = {
      zone: cart.zone,
      address: cart.address,
      deliveryFee,
      items: wanted.map(toLine),
    };
    return {
      amount: subtotalOf(wanted) + deliveryFee,
      description: describeOrder(order),
      hold: (tx, purchase) => hold(tx, purchase, wanted, order).then(onHeld),
      async explain(error) {
        if (!violates(error, STOCK_CONSTRAINT)) return;
        await checkOffers(userId, cart.items);
        throw stockJustMoved();
      },
    };
  }

  purchases.sell("order", {
    deliveredTitle: { fr: "Commande confirmée", en: "Order confirmed" },
    repeat: async ({ id, userId }) =>
      price(userId, found(await findOrder(db, id))),
    async release(tx, { id }) {
      const order = await markReleased(tx, id);
      // A shipped order is refunded from the desk, and staff judge whether what comes back can be sold.
      if (!order.shippedAt) moveStock(tx, "return", order.items);
    },
  });

  return async (buyer, request) => {
    let held: Order | undefined;
    const id = await purchases.reserve(buyer, "order", () =>
      price(buyer.user.id, request, (order) => (held = order)),
    );
    // Only a repeated request needs its order read back.
    return held?.id === id ? held : found(await findOrder(db, id));
  };
}
