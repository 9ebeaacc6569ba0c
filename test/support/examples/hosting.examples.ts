import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { SAMPLE_CALENDAR_URL } from "@/dev/server/stand-ins/calendar-site";
import { ok } from "../api-client";
import { plainPicture, uploadPhoto } from "../media";
import { icsOf, lastCodeSentTo, LISTING, submitHome } from "../stays";
import type { Call, Examples, Scene } from "./scene";

const ACCOUNT = { method: "wave", phone: "0700000001" };
const LINK = { name: "Ailleurs", url: SAMPLE_CALENDAR_URL };
const VIDEO = "dev/server/samples/stays/walk-through.mp4";

async function asUpload(file: Buffer) {
  const form = new FormData();
  form.append("file", new Blob([new Uint8Array(file)]), "picked");
  const encoded = new Response(form);
  return {
    type: encoded.headers.get("content-type"),
    bytes: Buffer.from(await encoded.arrayBuffer()),
  };
}

const ownHome: Examples[string] = ({ host, home }) => [host, { id: home.id }];

const onSpareHome = (
  { spareHome: { host, id } }: Scene,
  input = {},
  file?: Call[2],
): Call => [host, { id, ...input }, file];

const linkedSource: Examples[string] = async (scene) => {
  const { host, path } = scene.spareHome;
  const { sources } = await ok(host.post(`${path}/sync/links`, LINK));
  return onSpareHome(scene, {
    sourceId: sources.find(({ name }) => name === LINK.name).id,
  });
};

/** A home takes only so many calendars. */
async function forgetSources({ spareHome: { host, path } }: Scene) {
  for (const { id } of (await ok(host.get(`${path}/sync`))).sources)
    await ok(host.delete(`${path}/sync/sources/${id}`));
}

const newListing = async ({ server, host }: Scene) => ({
  ...LISTING,
  id: randomUUID(),
  amenities: ["wifi"],
  media: [await uploadPhoto(server, host)],
  tourUrl: "https://tours.somogo.test/villa",
});

const verdict =
  (fields: (scene: Scene) => object): Examples[string] =>
  async (scene) => {
    const { id } = await submitHome(scene.server, scene.host, { city: "Man" });
    return [scene.staff, { id, ...fields(scene) }];
  };

export const hostingExamples: Examples = {
  "POST /media/photos": async ({ host }) => [
    host,
    {},
    await asUpload(await plainPicture().jpeg().toBuffer()),
  ],
  "POST /media/videos": async ({ host }) => [
    host,
    {},
    await asUpload(await readFile(VIDEO)),
  ],
  "GET /host/properties": ({ host }) => [host],
  "GET /host/properties/:id": ownHome,
  "PUT /host/properties/:id": async (scene) => [
    scene.host,
    await newListing(scene),
  ],
  "PUT /host/properties/:id/draft": (scene) =>
    onSpareHome(scene, {
      ...LISTING,
      nightlyXof: "20 000",
      amenities: ["wifi"],
    }),
  "DELETE /host/properties/:id/draft": (scene) => onSpareHome(scene),
  "GET /host/properties/:id/calendar": ownHome,
  "PATCH /host/properties/:id/calendar": (scene) =>
    onSpareHome(scene, {
      first: scene.home.day(3),
      last: scene.home.day(9),
      available: false,
      priceXof: 30_000,
    }),
  "PUT /host/properties/:id/price": (scene) =>
    onSpareHome(scene, { priceXof: 25_000 }),
  "GET /host/properties/:id/sync": ownHome,
  "POST /host/properties/:id/sync/export-link": (scene) => onSpareHome(scene),
  async "POST /host/properties/:id/sync/links"(scene) {
    await forgetSources(scene);
    return onSpareHome(scene, LINK);
  },
  async "PUT /host/properties/:id/sync/files/:name"(scene) {
    await forgetSources(scene);
    return onSpareHome(
      scene,
      { name: "Agenda" },
      {
        type: "text/calendar",
        bytes: Buffer.from(icsOf(scene.home.dates(20, 23))),
      },
    );
  },
  "POST /host/properties/:id/sync/sources/:sourceId/refresh": linkedSource,
  "DELETE /host/properties/:id/sync/sources/:sourceId": linkedSource,
  "GET /host/bookings": ({ host }) => [host],
  "GET /host/earnings": ({ host }) => [host],
  "GET /host/payouts": ({ host }) => [host],
  "POST /host/payouts/:id/retry": async ({ host }) => [
    host,
    { id: (await ok(host.get("/host/payouts"))).items[0].id },
  ],
  "POST /host/payout-account/code": ({ host }) => [host, ACCOUNT],
  async "PUT /host/payout-account"({ server, spareHome: { host } }) {
    await ok(host.post("/host/payout-account/code", ACCOUNT));
    return [host, { ...ACCOUNT, code: await lastCodeSentTo(server, host) }];
  },
  "GET /admin/properties": ({ staff }) => [staff, { status: "verified" }],
  "GET /admin/properties/:id": ({ staff, home }) => [staff, { id: home.id }],
  "POST /admin/properties/:id/verify": verdict(({ home }) => ({
    visitedOn: home.day(0),
  })),
  "POST /admin/properties/:id/reject": verdict(() => ({
    reason: "Photos floues.",
  })),
  "POST /admin/properties/:id/suspend": verdict(() => ({
    reason: "Travaux en cours.",
  })),
};
