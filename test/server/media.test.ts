import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { expect, test } from "vitest";
import { pictureUrl } from "@/contract/rules/media-urls";
import { attachMedia } from "@/server/features/media/media.queries";
import { ok, times } from "../support/api-client";
import { plainPicture, upload, uploadPhoto } from "../support/media";
import { serveTests } from "../support/serve-tests";
import { publishDrop } from "../support/shop";

const server = await serveTests();
const user = await server.signUp();

const download = (url, headers?) => fetch(server.url + url, { headers });
const bytesOf = async (url) =>
  Buffer.from(await (await download(url)).arrayBuffer());
const statusOf = async ({ url }) => (await download(url)).status;

function box(type, ...contents) {
  const bytes = Buffer.concat([
    Buffer.alloc(4),
    ...[type, ...contents].map((part) => Buffer.from(part)),
  ]);
  bytes.writeUInt32BE(bytes.length);
  return bytes;
}
const PLACE = "+05.3540-004.0020/";
const movie = (handler) =>
  Buffer.concat([
    box("ftyp", "isom"),
    box("mdat", "frames"),
    box(
      "moov",
      box(
        "trak",
        box("mdia", box("hdlr", Buffer.alloc(8), handler)),
        box("udta", PLACE),
      ),
      box("udta", box("_xyz", PLACE)),
      box("meta", PLACE),
    ),
  ]);

test("a photo is turned upright, loses its location, and is served in cached sizes to any origin", async () => {
  const file = await plainPicture(4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: "N", GPSLatitude: "5/1 21/1 14/1" },
    })
    .jpeg()
    .toBuffer();
  const { url } = await ok(upload(server, user, "photos", { file }));
  const { width, height, exif } = await sharp(await bytesOf(url)).metadata();
  expect([width, height, exif]).toEqual([1200, 1600, undefined]);

  const thumbnails = await times(8, async () =>
    sharp(await bytesOf(pictureUrl(url, 300))).metadata(),
  );
  expect(thumbnails.map((thumbnail) => thumbnail.width)).toEqual(
    Array(8).fill(360),
  );
  expect(
    Object.fromEntries((await download(pictureUrl(url, 300))).headers),
  ).toMatchObject({
    "content-type": "image/webp",
    "cache-control": "public, max-age=31536000, immutable",
    "cross-origin-resource-policy": "cross-origin",
  });
  for (const name of ["361.webp", "video.mp4", "..%2F..%2Fpackage.json"])
    expect(await statusOf({ url: url.replace("1600.webp", name) })).toBe(404);
});

test.each([
  ["text", "photos", () => Buffer.from("<html>"), 422, "JPEG, PNG ou WebP"],
  ["an empty file", "photos", () => Buffer.alloc(0), 422, "JPEG, PNG ou WebP"],
  [
    "a drawing",
    "photos",
    () =>
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
    422,
    "JPEG, PNG ou WebP",
  ],
  [
    "half a photo",
    "photos",
    async () =>
      (await plainPicture(900, 900).jpeg().toBuffer()).subarray(0, 2000),
    422,
    "lisible",
  ],
  ["a heavy photo", "photos", () => Buffer.alloc(16 * 2 ** 20), 413, "15 Mo"],
  [
    "a far heavier photo",
    "photos",
    () => Buffer.alloc(30 * 2 ** 20),
    413,
    "15 Mo",
  ],
  [
    "a vast photo",
    "photos",
    () => plainPicture(8100, 8000).jpeg({ optimiseCoding: false }).toBuffer(),
    413,
    "64 mégapixels",
  ],
  [
    "a photo",
    "videos",
    () => plainPicture().jpeg().toBuffer(),
    422,
    "MP4 ou MOV",
  ],
  ["sound alone", "videos", () => movie("soun"), 422, "MP4 ou MOV"],
  [
    "half a video",
    "videos",
    () => movie("vide").subarray(0, -9),
    422,
    "MP4 ou MOV",
  ],
])(
  "%s is refused among %s, with the reason",
  async (_name, kind, make, status, reason) => {
    expect(
      await upload(server, user, kind, { file: await make() }),
    ).toMatchObject({
      status,
      body: { message: expect.stringContaining(reason) },
    });
  },
);

test("a video loses its location, keeps its frames in place, and is served by range with a poster", async () => {
  const file = movie("vide");
  const { url } = await ok(
    upload(server, user, "videos", {
      file,
      poster: await plainPicture().png().toBuffer(),
    }),
  );
  const served = await bytesOf(url);
  expect([served.length, served.includes(PLACE)]).toEqual([file.length, false]);

  const part = await download(url, { range: "bytes=20-25" });
  expect([part.status, await part.text()]).toEqual([206, "frames"]);
  expect((await download(url, { range: "bytes=9000-" })).status).toBe(416);
  expect(
    (await sharp(await bytesOf(pictureUrl(url, 160))).metadata()).width,
  ).toBe(64);
});

test("a file is attached only by its uploader, and goes a day after nothing shows it", async () => {
  const staff = await server.signUp({ role: "staff" });
  const [product] = (await publishDrop(server, staff, [{ M: 1 }])).products;
  const [foreign, fresh] = [
    await uploadPhoto(server, user),
    await uploadPhoto(server, staff),
  ];
  const show = (photo) =>
    staff.put(`/admin/products/${product.id}`, { ...product, photos: [photo] });
  expect(Object.keys((await show(foreign)).body.fields)).toEqual(["photos"]);
  expect(
    (await show({ type: "photo", url: "https://example.test/a.webp" })).status,
  ).toBe(422);
  await ok(show(fresh));

  const statuses = () =>
    Promise.all([foreign, product.photos[0], fresh].map(statusOf));
  await server.advance({ hours: 23 });
  expect(await statuses()).toEqual([200, 200, 200]);
  await server.advance({ hours: 2 });
  expect(await statuses()).toEqual([404, 404, 200]);
});

test("erasing an account removes its files, but not the shop's", async () => {
  const leaver = await server.signUp({ role: "staff" });
  await server.signUp({ role: "staff" });
  const [product] = (await publishDrop(server, leaver, [{ M: 1 }])).products;
  const own = await uploadPhoto(server, leaver);
  await server.db.transaction((tx) =>
    attachMedia(tx, {
      holderId: randomUUID(),
      userId: leaver.id,
      urls: [own.url],
      field: "media",
    }),
  );
  await ok(leaver.delete("/me", { confirmation: "SUPPRIMER" }));
  await server.advance({ minutes: 10 });
  await server.advance({ minutes: 10 });
  expect([await statusOf(own), await statusOf(product.photos[0])]).toEqual([
    404, 200,
  ]);
});
