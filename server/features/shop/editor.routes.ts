import { dropEditorEndpoints as endpoints } from "@/contract/api/drop-editor.contract";
import type { Platform } from "@/server/platform/platform.interface";
import { found } from "@/server/platform/refusal";
import { route, type Route } from "@/server/platform/route";
import { withStatus } from "./catalogue.queries";
import {
  findDrop,
  insertDrop,
  listDrops,
  removeProduct,
  setDropState,
  updateDrop,
} from "./editor.queries";
import { addProduct, editProduct, setPublished } from "./editor.service";

export function editorRoutes({ db, clock }: Platform): Route[] {
  return [
    route(endpoints.list, async ({ input }) => {
      const { items, nextCursor } = await listDrops(db, input);
      return {
        items: items.map((drop) => withStatus(drop, clock.now())),
        nextCursor,
      };
    }),
    route(endpoints.get, async ({ input }) =>
      withStatus(found(await findDrop(db, input.id)), clock.now()),
    ),
    route(endpoints.create, ({ input }) => insertDrop(db, input)),
    route(endpoints.update, async ({ input }) => {
      found(await updateDrop(db, input.id, input));
    }),
    route(endpoints.publish, ({ input }) =>
      db.transaction((tx) => setPublished(tx, input.id, input.published)),
    ),
    route(endpoints.remove, ({ input }) =>
      setDropState(db, input.id, "removed"),
    ),
    route(endpoints.addProduct, ({ user, input }) =>
      db.transaction((tx) => addProduct(tx, user.id, input.id, input)),
    ),
    route(endpoints.updateProduct, ({ user, input }) =>
      db.transaction((tx) => editProduct(tx, user.id, input.id, input)),
    ),
    route(endpoints.removeProduct, ({ input }) => removeProduct(db, input.id)),
  ];
}
