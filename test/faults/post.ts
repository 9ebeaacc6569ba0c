import { times } from "../support/api-client";
import type { Cluster } from "./cluster";
import type { Dice } from "./dice";
import { UnderWay } from "./under-way";

type SendWebhook = (port: number) => Promise<number>;

/** Carries webhooks badly, and holds whatever is to happen later on the run's clock. */
export function createPost(clock, cluster: Cluster) {
  let waiting = [];
  const underWay = new UnderWay();
  const later = (minutes: number, act: () => Promise<unknown>) =>
    void waiting.push({ act, at: clock.time + minutes * 60_000 });

  async function attempt(send: SendWebhook, triesLeft: number) {
    const status = await cluster
      .nextPort()
      .then(send)
      .catch(() => null);
    if (status !== 200 && triesLeft > 1)
      later(1, () => attempt(send, triesLeft - 1));
  }

  return {
    later,

    async carry(dice: Dice, send: SendWebhook, tries: number) {
      const once = () => attempt(send, tries);
      const fate = dice.weighted({
        prompt: 62,
        repeated: 15,
        delayed: 12,
        tooLate: 6,
        lost: 5,
      });
      if (fate === "prompt") await once();
      if (fate === "repeated")
        await times(3, once).then(() => later(dice.between(1, 20), once));
      if (fate === "delayed") later(dice.between(1, 3), once);
      if (fate === "tooLate") later(dice.between(14, 20), once);
    },

    release() {
      const due = waiting.filter(({ at }) => at <= clock.time);
      waiting = waiting.filter(({ at }) => at > clock.time);
      return Promise.all(due.map(({ act }) => underWay.add(act())));
    },

    count: () => waiting.length + underWay.size,
  };
}
