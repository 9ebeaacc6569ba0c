import { ok } from "./api-client";
import type { TestUser } from "./test-server";

export const deleteAccount = (user: TestUser) =>
  user.delete("/me", { confirmation: "SUPPRIMER" });

export const dueTransfers = async (staff: TestUser, kind: string) =>
  (await ok(staff.get("/admin/desk/transfers", { kind, limit: 50 }))).items;

export const transferAction = (
  staff: TestUser,
  id: string,
  action: string,
  body = {},
) => staff.post(`/admin/desk/transfers/${id}/${action}`, body);

/** Claims and records a transfer, and gives it as its sender saw it. */
export async function sendByHand(staff: TestUser, id: string) {
  const transfer = await ok(transferAction(staff, id, "claim"));
  await ok(
    transferAction(staff, id, "record", {
      method: "wave",
      reference: `T-${id.slice(0, 8)}`,
    }),
  );
  return transfer;
}
