import { METER } from "../family";
import { reserveTopUp } from "../topups";
import type { Examples } from "./scene";

const ownTopUp: Examples[string] = ({ owner, topUp }) => [
  owner,
  { id: topUp.id },
];

const payBy =
  (method: string): Examples[string] =>
  async ({ owner }) => [
    owner,
    {
      method,
      amount: 100,
      purpose: "topup",
      targetId: await reserveTopUp(owner, { amount: 100 }),
    },
  ];

const BILL = { kind: "bill", operator: "sodeci", target: "AB123456" };

export const moneyExamples: Examples = {
  "POST /payments": payBy("wave"),
  "POST /payments from the balance": payBy("balance"),
  "GET /payments/:id": ({ owner, topUp }) => [owner, { id: topUp.paymentId }],
  "GET /purchases": ({ owner }) => [owner],
  "GET /receipts": ({ owner }) => [owner],
  "GET /purchases/:id": ownTopUp,
  "POST /purchases/:id/repeat": ownTopUp,
  "POST /purchases/:id/abandon": async ({ owner }) => [
    owner,
    { id: await reserveTopUp(owner) },
  ],
  "POST /wallet/loads": async ({ server }) => [
    await server.signUp(),
    { amount: 5000 },
  ],
  "GET /wallet/entries": ({ owner }) => [owner],
  "GET /topup-catalogue": ({ owner }) => [owner],
  "GET /bill-account": ({ owner }) => [owner, BILL],
  "POST /topups": ({ owner }) => [
    owner,
    { kind: "data", target: "0700000000", bundleId: "orange-750", amount: 500 },
  ],
  "POST /topups for a meter": ({ owner }) => [
    owner,
    { kind: "electricity", target: METER, amount: 5000 },
  ],
  "POST /topups for a bill": ({ owner }) => [owner, { ...BILL, amount: 5000 }],
  "GET /topups": ({ owner }) => [owner],
  "GET /topups/:id": ownTopUp,
  "POST /topups/:id/review-prompt": ownTopUp,
  "GET /purchases/:id/help": ownTopUp,
  "POST /purchases/:id/help": async ({ owner }) => [
    owner,
    { id: await reserveTopUp(owner), text: "Comment payer ?" },
  ],
};
