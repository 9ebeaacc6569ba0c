import { Refusal } from "@/server/platform/refusal";

/** Staff never handle their own money. */
export function unlessOwn<Item extends { userId: string }>(
  staffId: string,
  item: Item,
): Item {
  if (item.userId !== staffId) return item;
  throw new Refusal(403, "own_money", {
    fr: "Ce dossier vous concerne : un autre membre de l’équipe doit le traiter.",
    en: "This case is your own, so another member of staff must handle it.",
  });
}
