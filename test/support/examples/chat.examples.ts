import { ok } from "../api-client";
import type { Examples, Scene } from "./scene";

const ownThread: Examples[string] = ({ owner, thread }) => [
  owner,
  { id: thread.id },
];

/** The host reports a newcomer, and so blocks them. */
async function newReport({ server, host }: Scene) {
  const { id } = await server.signUp();
  return ok(host.post("/reports", { targetType: "user", targetId: id }));
}

export const chatExamples: Examples = {
  "POST /conversations": ({ owner, home }) => [owner, { propertyId: home.id }],
  "POST /conversations about a booking": ({ owner, stay }) => [
    owner,
    { bookingId: stay.id },
  ],
  "GET /conversations": ({ owner }) => [owner],
  "GET /conversations/unread": ({ host }) => [host],
  "GET /conversations/:id": ownThread,
  "GET /conversations/:id/messages": ownThread,
  "POST /conversations/:id/read": ({ host, thread, message }) => [
    host,
    { id: thread.id, seq: message.seq },
  ],
  "POST /reports": ({ host, message }) => [
    host,
    { targetType: "message", targetId: message.id, reason: "Insultes." },
  ],
  "PATCH /reports/:id": async (scene) => [
    scene.host,
    { id: (await newReport(scene)).id, reason: "Insultes." },
  ],
  "GET /blocks": ({ host }) => [host],
  "PUT /blocks/:id": async ({ server, host }) => [
    host,
    { id: (await server.signUp()).id },
  ],
  "DELETE /blocks/:id": async (scene) => [
    scene.host,
    { id: (await newReport(scene)).targetId },
  ],
  "GET /admin/reports": ({ staff }) => [staff, { status: "open" }],
  "GET /admin/reports/:id": async (scene) => [
    scene.staff,
    { id: (await newReport(scene)).id },
  ],
  "POST /admin/reports/:id/resolve": async (scene) => [
    scene.staff,
    { id: (await newReport(scene)).id, resolution: "suspended" },
  ],
  "POST /admin/users/:id/reinstate": ({ staff, owner }) => [
    staff,
    { id: owner.id },
  ],
};
