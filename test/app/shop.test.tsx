import { fireEvent, screen } from "expo-router/testing-library";
import { reviewCart, toCartLine } from "@/core/shop/cart-rules";
import { putInCart, settleCart, useCart } from "@/core/shop/cart.store";
import { answerApi, user } from "./support/api-stand-in";
import { launchApp } from "./support/launch-app";

const hoodie = {
  id: "p1",
  dropId: "d1",
  name: "Hoodie Babi",
  images: ["/media/a/1600.webp", "/media/b/1600.webp"],
  priceXof: 25_000,
  stockBySize: { L: 9, S: 0, M: 1 },
};
const drop = {
  id: "d1",
  title: "Babi la nuit",
  startsAt: "2020-01-01T00:00:00.000Z",
  endsAt: null,
  status: "live",
  products: [hoodie],
};
const newcomer = {
  remindedDropIds: [],
  boughtByDrop: {},
  lastOrder: null,
  lastPaidOrder: null,
};

const inCart = (size, qty) => toCartLine({ ...hoodie, priceXof: 1 }, size, qty);
const review = (lines, shopper = {}, drops = [drop]) =>
  reviewCart(lines, drops, { ...newcomer, ...shopper }).map(
    ({ qty, maxQty, problem }) => [qty, maxQty, problem],
  );

test("a cart is cut down to what can be ordered, at today's price", () => {
  expect(review([inCart("S", 1), inCart("M", 2), inCart("L", 1)])).toEqual([
    [0, 0, "soldOut"],
    [1, 1, "fewerLeft"],
    [1, 2, undefined],
  ]);
  expect(review([inCart("L", 3)], { boughtByDrop: { d1: 2 } })).toEqual([
    [1, 1, "overLimit"],
  ]);
  expect(review([inCart("L", 1)], {}, [])).toEqual([[0, 0, "saleOver"]]);
  expect(reviewCart([inCart("L", 1)], [drop], newcomer)[0].unitPrice).toBe(
    25_000,
  );
});

test("what the buyer's own unpaid order holds is not sold out to them", () => {
  const items = [inCart("S", 1)];
  expect(
    review(items, { lastOrder: { status: "pending_payment", items } }),
  ).toEqual([[1, 1, undefined]]);
  expect(review(items, { lastOrder: { status: "cancelled", items } })).toEqual([
    [0, 0, "soldOut"],
  ]);
});

test("a paid order leaves the cart once, so the same piece can be added again", () => {
  const order = { paidAt: "2020-01-02T00:00:00.000Z", items: [inCart("L", 1)] };
  [inCart("L", 1), inCart("M", 1)].forEach(putInCart);
  settleCart(order);
  putInCart(inCart("L", 2));
  settleCart(order);
  expect(useCart.getState().lines).toEqual([inCart("M", 1), inCart("L", 2)]);
});

test("a phone goes from the grid, past the carousel, to a cart with Abidjan's fee", async () => {
  answerApi({
    "GET /me": user,
    "GET /drops": { items: [drop] },
    "GET /shopper": newcomer,
    "GET /products/p1": { ...hoodie, description: "", drop },
  });
  await launchApp("/shop");
  fireEvent.press(await screen.findByText("M · L"));
  await screen.findByText("1 / 2");
  expect(screen.getByRole("radio", { name: "S" })).toBeDisabled();
  fireEvent.press(screen.getByRole("radio", { name: "M" }));
  fireEvent.press(screen.getByText("Ajouter au panier"));
  fireEvent.press(await screen.findByText("Voir le panier"));
  expect(await screen.findByText(/Commander · 27\s000/)).toBeOnTheScreen();
});
