import { randomUUID } from "node:crypto";
import { copyFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import sharp from "sharp";
import type { Media } from "@/contract/api/media.contract";
import { dayInAbidjan, shiftDay } from "@/contract/rules/nights";
import {
  setBlocked,
  setNightPrices,
} from "@/server/features/calendars/calendars.queries";
import {
  createMediaLibrary,
  type MediaLibrary,
} from "@/server/features/media/media.service";
import { saveAccount } from "@/server/features/payouts/payouts.queries";
import { writeVerdict } from "@/server/features/properties/properties.queries";
import { submitListing } from "@/server/features/properties/properties.service";
import { sql } from "@/server/platform/sql";
import type { DevServer } from "../dev-server";
import { SAMPLE_ACCOUNTS } from "./accounts.samples";
import { drawHome, SAMPLE_HOMES, type SampleHome } from "./stays/homes";
import { tourPath } from "./stays/tour-page";

const SECOND_HOST = {
  id: "00000000-0000-4000-8000-000000000021",
  name: "Adjoua Kouamé",
  phone: "+2250799000021",
};

const WELCOME = {
  rules:
    "Pas de fête ni de soirée.\nLogement non-fumeur.\nCalme de 22 h à 7 h.\nUne pièce d’identité est demandée à l’arrivée.",
  arrivalNotes:
    "Le gardien vous remet les clés à l’entrée. Écrivez-moi en quittant l’aéroport, je vous attendrai sur place.",
};

/** The library rewrites the file that it is given, so it gets a copy. */
async function addVideo(
  library: MediaLibrary,
  hostId: string,
  poster: Buffer | undefined,
): Promise<Media> {
  const copy = path.join(tmpdir(), `somogo-${randomUUID()}.mp4`);
  await copyFile(path.join(__dirname, "stays/walk-through.mp4"), copy);
  return library.addVideo(hostId, copy, poster).finally(() => rm(copy));
}

async function addHome(
  { platform, services }: DevServer,
  home: SampleHome,
  index: number,
): Promise<void> {
  const library = createMediaLibrary(platform, services.mediaStore);
  const host = index % 3 === 0 ? SAMPLE_ACCOUNTS.host : SECOND_HOST;
  const pictures = await Promise.all(
    drawHome(home).map((svg) =>
      sharp(Buffer.from(svg)).png({ compressionLevel: 0 }).toBuffer(),
    ),
  );
  const media = await Promise.all(
    pictures.map((picture) => library.addPhoto(host.id, picture)),
  );
  if (index === 0) media.push(await addVideo(library, host.id, pictures[2]));
  const tourUrl =
    index === 0 || host === SECOND_HOST
      ? platform.settings.publicUrl + tourPath(index)
      : null;

  await platform.db.transaction(async (tx) => {
    const inDays = (days: number): string =>
      shiftDay(dayInAbidjan(tx.now), days);
    const { id } = await submitListing(tx, randomUUID(), host.id, {
      ...home,
      ...WELCOME,
      media,
      tourUrl,
    });
    if (home !== SAMPLE_HOMES.at(-1))
      writeVerdict(tx, id, {
        status: "verified",
        visitedOn: inDays(-9 - index * 4),
      });
    if (home.amenities.includes("pool")) {
      setBlocked(tx, id, { checkIn: inDays(14), checkOut: inDays(18) }, true);
      setNightPrices(
        tx,
        id,
        { checkIn: inDays(21), checkOut: inDays(24) },
        home.nightlyXof + 10_000,
      );
    }
  });
}

export async function addSampleStays(server: DevServer): Promise<void> {
  await server.platform.db.transaction((tx) => {
    tx.queue(sql`
      insert into users (id, name, phone, country, role, created_at)
      values (${SECOND_HOST.id}, ${SECOND_HOST.name}, ${SECOND_HOST.phone}, 'CI', 'host', ${tx.now})`);
    for (const { id, phone } of [SAMPLE_ACCOUNTS.host, SECOND_HOST])
      saveAccount(tx, id, { method: "wave", phone });
  });
  await Promise.all(
    SAMPLE_HOMES.map((home, index) => addHome(server, home, index)),
  );
}
