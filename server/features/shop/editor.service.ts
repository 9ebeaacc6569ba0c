import {
  MAX_PRODUCTS_PER_DROP,
  type ProductForm,
} from "@/contract/api/drop-editor.contract";
import type { Transaction } from "@/server/platform/database";
import { found } from "@/server/platform/refusal";
import { attachMedia } from "../media/media.queries";
import {
  insertProduct,
  lockDrop,
  setDropState,
  updateProduct,
} from "./editor.queries";
import { dropIsEmpty, dropIsFull, supplyBelowSales } from "./editor.texts";
import { lockSizes, saveSupply } from "./stock.queries";

async function savePhotosAndSupply(
  tx: Transaction,
  staffId: string,
  productId: string,
  { photos, sizes }: ProductForm,
): Promise<void> {
  await attachMedia(tx, {
    holderId: productId,
    userId: staffId,
    urls: photos.map(({ url }) => url),
    field: "photos",
    isOurs: true,
  });
  for (const { size, taken } of await lockSizes(tx, productId)) {
    const index = sizes.findIndex((kept) => kept.size === size);
    if ((sizes[index]?.supply ?? 0) < taken)
      throw supplyBelowSales(
        size,
        taken,
        index < 0 ? undefined : `sizes.${index}.supply`,
      );
  }
  saveSupply(tx, productId, sizes);
}

export async function addProduct(
  tx: Transaction,
  staffId: string,
  dropId: string,
  product: ProductForm,
): Promise<{ id: string }> {
  const { products } = found(await lockDrop(tx, dropId));
  if (products.length >= MAX_PRODUCTS_PER_DROP) throw dropIsFull();
  const added = await insertProduct(tx, dropId, product);
  await savePhotosAndSupply(tx, staffId, added.id, product);
  return added;
}

export async function editProduct(
  tx: Transaction,
  staffId: string,
  id: string,
  product: ProductForm,
): Promise<void> {
  found(await updateProduct(tx, id, product));
  await savePhotosAndSupply(tx, staffId, id, product);
}

export async function setPublished(
  tx: Transaction,
  id: string,
  published: boolean,
): Promise<void> {
  const { products } = found(await lockDrop(tx, id));
  if (published && products.length === 0) throw dropIsEmpty();
  await setDropState(tx, id, published ? "published" : "draft");
}
