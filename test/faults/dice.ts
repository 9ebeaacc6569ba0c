import { hash } from "node:crypto";

export type Dice = ReturnType<typeof diceFor>;

/** The same name always gives the same rolls, whatever else is rolled meanwhile. */
export function diceFor(...name: unknown[]) {
  let rolls = 0;
  const fraction = () =>
    hash("sha1", `${name} ${rolls++}`, "buffer").readUInt32BE() / 2 ** 32;
  const between = (least: number, most: number) =>
    least + Math.floor(fraction() * (most - least + 1));
  return {
    between,
    percent: (share: number) => fraction() * 100 < share,
    oneOf: <Item>(items: Item[]) => items[between(0, items.length - 1)],
    weighted<Name extends string>(weights: Record<Name, number>) {
      const entries = Object.entries<number>(weights);
      let left =
        fraction() * entries.reduce((sum, [, weight]) => sum + weight, 0);
      return entries.find(([, weight]) => (left -= weight) < 0)[0] as Name;
    },
  };
}
