import { addHours } from "date-fns/addHours";
import { startOfHour } from "date-fns/startOfHour";
import type { ProductForm } from "@/contract/api/drop-editor.contract";
import { createMediaLibrary } from "@/server/features/media/media.service";
import { insertDrop } from "@/server/features/shop/editor.queries";
import {
  addProduct,
  setPublished,
} from "@/server/features/shop/editor.service";
import {
  writeZone,
  type ZoneDraft,
} from "@/server/features/shop/zones.queries";
import type { DevServer } from "../dev-server";
import { SAMPLE_ACCOUNTS } from "./accounts.samples";
import { SAMPLE_DROPS, type SampleProduct } from "./shop/collections";
import { photograph } from "./shop/studio";

const ZONES: ZoneDraft[] = [
  {
    name: "Afrique de l’Ouest",
    feeXof: 8000,
    countries: ["SN", "ML", "BF", "GH", "TG", "BJ", "GN"],
  },
  {
    name: "Union européenne",
    feeXof: 12_000,
    countries: ["FR", "BE", "DE", "IT", "ES", "NL", "LU", "PT"],
  },
  { name: "Royaume-Uni et Suisse", feeXof: 16_000, countries: ["GB", "CH"] },
  { name: "Amérique du Nord", feeXof: 22_000, countries: ["CA", "US"] },
];

export async function addSampleShop({
  platform,
  services,
}: DevServer): Promise<void> {
  const { db, clock } = platform;
  const library = createMediaLibrary(platform, services.mediaStore);
  const staffId = SAMPLE_ACCOUNTS.staff.id;
  const inDays = (days: number): string =>
    startOfHour(addHours(clock.now(), days * 24)).toISOString();

  async function toForm({
    garment,
    backdrop,
    supply,
    ...product
  }: SampleProduct): Promise<ProductForm> {
    const shots = await photograph(garment, backdrop);
    return {
      ...product,
      photos: await Promise.all(
        shots.map((shot) => library.addPhoto(staffId, shot)),
      ),
      sizes: Object.entries(supply).map(([size, units]) => ({
        size,
        supply: units,
      })),
    };
  }

  for (const { title, opens, closes, products } of SAMPLE_DROPS) {
    const forms = await Promise.all(products.map(toForm));
    await db.transaction(async (tx) => {
      const { id } = await insertDrop(tx, {
        title,
        startsAt: inDays(opens),
        endsAt: closes ? inDays(closes) : null,
      });
      for (const form of forms) await addProduct(tx, staffId, id, form);
      await setPublished(tx, id, true);
    });
  }
  await db.transaction((tx) =>
    Promise.all(ZONES.map((zone) => writeZone(tx, zone))),
  );
}
