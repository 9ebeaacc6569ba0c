import type { TopUpCatalogue } from "@/contract/api/topups.contract";
import { MOBILE_OPERATORS } from "@/contract/rules/phone";
import type {
  TopUpOrder,
  TopUpResult,
  TopUpSupplier,
} from "@/server/features/topups/topup-supplier.interface";
import { randomText } from "./random-text";
import type { Records } from "./records";

const THREE_TOKEN_METER = "04123456784";
const HOLDERS = [
  "KOUASSI Aya",
  "KONÉ Mariam",
  "N’GUESSAN Yao",
  "TRAORÉ Adama",
  "BAMBA Fanta",
];
const BUNDLE_SIZES = [
  { dataMb: 350, days: 1, priceXof: 300 },
  { dataMb: 750, days: 3, priceXof: 500 },
  { dataMb: 1536, days: 7, priceXof: 1000 },
  { dataMb: 3584, days: 30, priceXof: 2500 },
  { dataMb: 7168, days: 30, priceXof: 5000 },
  { dataMb: 15360, days: 30, priceXof: 10000 },
];

export const topUpCatalogue: TopUpCatalogue = {
  operators: [
    { id: "orange", name: "Orange", kinds: ["airtime", "data"] },
    { id: "mtn", name: "MTN", kinds: ["airtime", "data"] },
    { id: "moov", name: "Moov", kinds: ["airtime", "data"] },
    { id: "cie", name: "CIE", kinds: ["electricity", "bill"] },
    { id: "sodeci", name: "SODECI", kinds: ["bill"] },
    { id: "canal", name: "Canal+", kinds: ["bill"] },
  ],
  bundles: MOBILE_OPERATORS.flatMap((operator) =>
    BUNDLE_SIZES.map((size) => ({
      ...size,
      operator,
      id: `${operator}-${size.dataMb}`,
    })),
  ),
};

function carryOut({ kind, target, amount }: TopUpOrder): TopUpResult {
  if (amount % 100 === 44) return { status: "refused" };
  if (kind !== "electricity") return { status: "delivered" };
  return {
    status: "delivered",
    codes: Array.from({ length: target === THREE_TOKEN_METER ? 3 : 1 }, () =>
      randomText(20),
    ),
    kwh: Math.round(amount / 1.32) / 100,
  };
}

export function standInTopUpSupplier(
  records: Records<TopUpResult>,
): TopUpSupplier {
  return {
    catalogue: async () => topUpCatalogue,
    async lookUp({ kind, target }) {
      if (target.endsWith("0000")) return null;
      const seed = Buffer.from(target).reduce((sum, byte) => sum + byte);
      return {
        holder: HOLDERS[seed % HOLDERS.length] ?? "",
        amountDue: kind === "bill" ? 5000 + (seed % 40) * 450 : null,
      };
    },
    async send(order) {
      const result = await records.setOnce(order.reference, carryOut(order));
      if (order.amount % 100 === 55) throw new Error("The supplier timed out");
      return result;
    },
    check: async (reference) =>
      (await records.get(reference)) ?? { status: "missing" },
  };
}
