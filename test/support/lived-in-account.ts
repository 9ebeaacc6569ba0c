import sharp from "sharp";
import { drawHome, SAMPLE_HOMES } from "@/dev/server/samples/stays/homes";
import { SAMPLE_CALENDAR_URL } from "@/dev/server/stand-ins/calendar-site";
import { ok } from "./api-client";
import { joinChat } from "./chat";
import { deleteAccount } from "./desk";
import { buyEsim, markEsim } from "./esims";
import { familyOf, METER, saveRelative, sendTo } from "./family";
import { flightsOn } from "./flights";
import { NAMES } from "./lived-in-names";
import { upload } from "./media";
import { line, placeOrder } from "./shop";
import { inDays, setPayoutNumber, submitHome } from "./stays";
import type { TestServer, TestUser } from "./test-server";
import { buyTopUp, reserveTopUp } from "./topups";

interface Cast {
  server: TestServer;
  user: TestUser;
  guest: TestUser;
  colleague: TestUser;
}

export type LivedInAccount = Awaited<ReturnType<typeof livedInAccount>>;

async function bookStay(
  server: TestServer,
  guest: TestUser,
  propertyId: string,
  from: number,
  to: number,
) {
  const { id } = await ok(
    guest.post("/stay-bookings", {
      propertyId,
      checkIn: inDays(server, from),
      checkOut: inDays(server, to),
      guests: 2,
      rulesAccepted: true,
    }),
  );
  await guest.pay(id);
  return id;
}

async function say(
  server: TestServer,
  user: TestUser,
  thread: string,
  text: string,
) {
  const chat = await joinChat(server, user, thread);
  const { message } = await chat.say(text);
  chat.socket.close();
  return message.id;
}

async function listHome({ server, user, colleague }: Cast) {
  const media = await Promise.all(
    drawHome(SAMPLE_HOMES[1])
      .slice(0, 2)
      .map(async (svg) =>
        ok(
          upload(server, user, "photos", {
            file: await sharp(Buffer.from(svg)).jpeg().toBuffer(),
          }),
        ),
      ),
  );
  const { id } = await submitHome(server, user, {
    title: NAMES.home,
    nightlyXof: 185_000,
    amenities: ["wifi", "pool"],
    media,
  });
  await ok(
    colleague.post(`/admin/properties/${id}/verify`, {
      visitedOn: inDays(server, 0),
    }),
  );
  // Orange Money is paid by hand, so the payout waits on the desk.
  await setPayoutNumber(server, user, "0701020304", "orange_money");
  return id;
}

async function host({ server, user, guest }: Cast, propertyId: string) {
  const hostBooking = await bookStay(server, guest, propertyId, 3, 9);
  await ok(
    user.post(`/host/properties/${propertyId}/sync/links`, {
      name: NAMES.calendar,
      url: SAMPLE_CALENDAR_URL,
    }),
  );
  const thread = (
    await ok(guest.post("/conversations", { bookingId: hostBooking }))
  ).id;
  await say(
    server,
    guest,
    thread,
    "Bonjour ! Notre vol atterrit à 23 h 40, est-ce que quelqu’un pourra nous ouvrir ?",
  );
  await say(
    server,
    user,
    thread,
    "Oui, le gardien vous attendra : https://plans.somogo.test/riviera-3/rue-des-manguiers/portail-vert",
  );
  await say(server, guest, thread, NAMES.message);

  const pest = await server.signUp({ name: NAMES.pest });
  const inquiry = await ok(pest.post("/conversations", { propertyId }));
  const targetId = await say(
    server,
    pest,
    inquiry.id,
    "Payez-moi en dehors de l’application.",
  );
  const report = await ok(
    user.post("/reports", {
      targetType: "message",
      targetId,
      reason: "Arnaque.",
    }),
  );
  await ok(user.put(`/blocks/${pest.id}`));
  return { hostBooking, thread, report: report.id };
}

async function supportFamily({ server, user }: Cast) {
  await saveRelative(server, user, { meter: null });
  const relative = await saveRelative(server, user, { name: NAMES.relative });
  await sendTo(user, relative.phone, 2000);
  const topUp = (await sendTo(user, METER, 25_000)).id;
  await ok(
    user.post("/monthly-topups", {
      topUpId: topUp,
      dayOfMonth: 5,
      isAutomatic: true,
    }),
  );
  await ok(user.post(`/purchases/${topUp}/help`, { text: NAMES.question }));
  await ok(user.post(`/topups/${topUp}/review-prompt`));
  await relative.join();
  await relative.say("crédit 1000");
  const [request] = (await familyOf(user)).requests;
  return { relative: relative.id, topUp, request: request.id };
}

async function shop({ user, guest }: Cast) {
  const drop = (await ok(user.get("/drops"))).items.find(
    ({ status }) => status === "live",
  );
  const product = drop.products.find(({ stockBySize }) => stockBySize.M > 4);
  const order = (await ok(placeOrder(user, line(product)))).id;
  await user.pay(order, "balance");
  await ok(
    user.post(`/admin/orders/${order}/ship`, { tracking: "Moto 12, Ibrahim" }),
  );
  await guest.pay((await ok(placeOrder(guest, line(product, 2)))).id);
  return {
    drop: drop.id,
    product: product.id,
    productName: product.name,
    order,
  };
}

async function travel({ server, user }: Cast, ownHome: string) {
  const flights = flightsOn(server);
  const flight = await flights.book(user, { children: 1 }, [
    { ...flights.adult, remember: true },
    { ...flights.child, remember: true },
  ]);
  const { items } = await ok(
    user.get("/stays", {
      city: "Abidjan",
      checkIn: flights.day(30),
      checkOut: flights.day(40),
      guests: 2,
    }),
  );
  const home = items.find(({ id }) => id !== ownHome);
  await markEsim(server, (await buyEsim(user, "SN")).id, "Installed");
  return {
    flight: flight.id,
    pnr: flight.pnr,
    offer: flight.offerId,
    search: flights.search,
    home: home.id,
    homeTitle: home.title,
    stay: await bookStay(server, user, home.id, 30, 40),
    esim: (await buyEsim(user)).id,
  };
}

/** A stuck top-up, a refund to send by hand, and a closed account's balance. */
async function leaveWorkForTheDesk({ server, guest }: Cast) {
  const stuck = await reserveTopUp(guest);
  await server.records("topups").set(stuck, { status: "pending" });
  await guest.pay(stuck);
  // The supplier refuses an amount that ends in 44.
  await buyTopUp(guest, { amount: 5044 }, "orange_money");
  await ok(deleteAccount(await server.signUp({ balance: 12_500 })));
}

/**
 * Someone who is staff, a host and a customer, with three weeks of records of every kind. It needs
 * the samples, and a server of its own: the clock goes back, and ends where it began.
 */
export async function livedInAccount(server: TestServer) {
  await server.advance({ days: -21, hours: -1 });
  const cast = {
    server,
    user: await server.signUp({
      role: "staff",
      name: NAMES.user,
      balance: 875_000,
    }),
    guest: await server.signUp({ name: NAMES.guest }),
    colleague: await server.signUp({ role: "staff" }),
  };
  const ownHome = await listHome(cast);
  await bookStay(server, cast.guest, ownHome, 2, 9);
  await buyTopUp(cast.user, { amount: 1044 }, "balance");
  await server.advance({ days: 21 });
  await leaveWorkForTheDesk(cast);
  await server.advance({ hours: 1 });

  return {
    user: cast.user,
    records: {
      ownHome,
      ...(await host(cast, ownHome)),
      ...(await shop(cast)),
      ...(await travel(cast, ownHome)),
      ...(await supportFamily(cast)),
      unpaid: await reserveTopUp(cast.user, { amount: 5000 }),
    },
  };
}
