import { randomUUID } from "node:crypto";
import { ok } from "../api-client";
import { joinChat } from "../chat";
import { buyEsim } from "../esims";
import { METER, saveRelative, sendTo } from "../family";
import { flightsOn } from "../flights";
import { line, placeOrder, publishDrop, TO_COCODY } from "../shop";
import { LISTING, publishHome, setPayoutNumber } from "../stays";
import type { TestServer, TestUser } from "../test-server";

export type Scene = Awaited<ReturnType<typeof setScene>>;

/** A call with no caller is a stranger's. `file` takes the place of the JSON body. */
export type Call = [
  caller: TestUser | null,
  input?: Record<string, unknown>,
  file?: { type: string; bytes: Buffer },
];

/** Each gives a call that succeeds, however often it is asked: one that uses a record up makes its own. */
export type Examples = Record<string, (scene: Scene) => Call | Promise<Call>>;

export const newEmail = () => `${randomUUID()}@somogo.test`;

const MESSAGE = "Nous arrivons avec le bébé vers minuit.";
const QUESTION = "Le jeton de Tantie est refusé.";
const RELATIVE = "Tantie Affoué";
const PAYOUT_PHONE = "+2250701020304";

/** A customer who owns one of everything, their host, and spare records that examples may change. */
export async function setScene(server: TestServer) {
  const owner = await server.signUp({ balance: 1_000_000 });
  const home = await publishHome(server);
  const { host, staff } = home;
  const flights = flightsOn(server);
  const drop = await publishDrop(server, staff, [{ M: 1_000_000 }]);
  const [product] = drop.products;
  const order = await ok(placeOrder(owner, line(product)));
  await owner.pay(order.id);
  const relative = await saveRelative(server, owner, { name: RELATIVE });
  const topUp = await sendTo(owner, METER, 5000);
  await ok(owner.post(`/purchases/${topUp.id}/help`, { text: QUESTION }));
  await setPayoutNumber(server, host, PAYOUT_PHONE);
  const stay = await home.book(owner, 10, 12);
  const traveller = {
    ...flights.adult,
    givenNames: "Ahou Prisca",
    remember: true,
  };
  const flight = await flights.book(owner, {}, [traveller]);
  const esim = await buyEsim(owner);
  const thread = await ok(owner.post("/conversations", { bookingId: stay.id }));
  const chat = await joinChat(server, owner, thread.id);
  const { message } = await chat.say(MESSAGE);
  chat.socket.close();
  const { exportUrl } = await ok(host.get(`${home.path}/sync`));
  let nightsTaken = 0;

  return {
    server,
    owner,
    host,
    staff,
    home,
    flights,
    drop,
    product,
    order,
    topUp,
    stay,
    flight,
    esim,
    thread,
    message,
    exportUrl,
    spareHome: await publishHome(server),
    spareDrop: await publishDrop(server, staff, [{ M: 10 }]),
    spareRelative: await saveRelative(server, owner, { meter: null }),
    /** The first and last day of a night at `home` that no example has booked. */
    freeNight: () => [100 + nightsTaken, 101 + nightsTaken++] as const,
    /** What only the owner, the host or staff may read. */
    secrets: [
      owner.identifier,
      host.identifier,
      TO_COCODY.address.landmark,
      RELATIVE,
      relative.phone,
      METER,
      ...topUp.codes,
      QUESTION,
      PAYOUT_PHONE,
      LISTING.address,
      LISTING.arrivalNotes,
      ...LISTING.pin.split(", "),
      exportUrl,
      flight.pnr,
      flight.passengers[0].givenNames,
      esim.activationCode,
      MESSAGE,
    ],
  };
}
