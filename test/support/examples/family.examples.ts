import { ok } from "../api-client";
import { familyOf, METER, saveRelative } from "../family";
import { TO_COCODY } from "../shop";
import { newMobile } from "../whatsapp-chat";
import type { Examples } from "./scene";

const relativeForm = () => ({ name: "Papa", phone: newMobile(), meter: METER });

const spareRelative: Examples[string] = ({ owner, spareRelative: { id } }) => [
  owner,
  { id },
];

const openRequest: Examples[string] = async ({ server }) => {
  const payer = await server.signUp();
  const relative = await saveRelative(server, payer);
  await relative.join();
  await relative.say("crédit 1000");
  return [payer, { id: (await familyOf(payer)).requests[0].id }];
};

export const familyExamples: Examples = {
  "GET /family": ({ owner }) => [owner],
  "POST /relatives": async ({ server }) => [
    await server.signUp(),
    relativeForm(),
  ],
  "PUT /relatives/:id": ({ owner, spareRelative: { id } }) => [
    owner,
    { id, ...relativeForm() },
  ],
  "PUT /relatives/:id/delivery": ({ owner, spareRelative: { id } }) => [
    owner,
    { id, delivery: TO_COCODY },
  ],
  async "DELETE /relatives/:id"({ server }) {
    const payer = await server.signUp();
    return [payer, { id: (await saveRelative(server, payer)).id }];
  },
  "POST /relatives/:id/invitation": spareRelative,
  "DELETE /relatives/:id/invitation": spareRelative,
  "POST /monthly-topups": ({ owner, topUp }) => [
    owner,
    { topUpId: topUp.id, dayOfMonth: 5, isAutomatic: true },
  ],
  "DELETE /monthly-topups/:id": async ({ owner, topUp }) => [
    owner,
    await ok(
      owner.post("/monthly-topups", { topUpId: topUp.id, dayOfMonth: 5 }),
    ),
  ],
  "GET /family-requests/:id": openRequest,
  "POST /family-requests/:id/accept": openRequest,
  "POST /family-requests/:id/decline": openRequest,
};
