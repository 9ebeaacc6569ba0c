import {
  livedInAccount,
  type LivedInAccount,
} from "../../support/lived-in-account";
import { expect, test as base } from "./fixtures";
import type { Phone } from "./phone";

/** A worker fixture of their own gives these tests workers, and so servers, that no other spec shares. */
export const test = base.extend<object, { account: LivedInAccount }>({
  account: [
    async ({ server }, provide) => provide(await livedInAccount(server)),
    { scope: "worker", timeout: 120_000 },
  ],
});

export const SMALL = { width: 360, height: 640 };
export const LARGE = { width: 390, height: 844 };

export const skeletons = ({ page }: Phone) =>
  page.getByRole("progressbar", { name: /^(Chargement|Loading)$/ });

export const nextFrames = ({ page }: Phone) =>
  page.evaluate(
    () =>
      new Promise((drawn) =>
        requestAnimationFrame(() => requestAnimationFrame(drawn)),
      ),
  );

/** Follows a link without loading the app again. */
export async function goTo(phone: Phone, url: string) {
  await phone.page.evaluate((url) => {
    history.pushState(null, "", url);
    dispatchEvent(new PopStateEvent("popstate"));
  }, url);
  await nextFrames(phone);
}

/** Gives a function that waits until nothing is being fetched or drawn as loading. */
export function watchLoading(phone: Phone) {
  const underWay = new Set();
  phone.page.on("request", (request) => {
    if (request.isNavigationRequest()) underWay.clear();
    underWay.add(request);
  });
  phone.page.on("requestfinished", (request) => underWay.delete(request));
  phone.page.on("requestfailed", (request) => underWay.delete(request));
  return () =>
    expect
      .poll(
        async () => {
          const before = underWay.size;
          await nextFrames(phone);
          return before + (await skeletons(phone).count()) + underWay.size;
        },
        { intervals: [30] },
      )
      .toBe(0);
}

export const pictureName = (file: string) =>
  file.replace(/\(\w+\)\/|[[\]+]/g, "").replaceAll("/", "-");

/** Pictures a screen from its top down, three screenfuls at most. */
export async function pictureWhole(phone: Phone, name: string) {
  if (!process.env.SCREENSHOTS) return;
  const scrollOn = (main) =>
    [...main.querySelectorAll("*")].some((box) => {
      if (getComputedStyle(box).overflowY !== "auto") return false;
      const before = box.scrollTop;
      box.scrollTop += box.clientHeight - 16;
      return box.scrollTop > before + 24;
    });
  for (const part of [1, 2, 3]) {
    await phone.picture(`${name}-${part}`);
    if (!(await phone.page.getByRole("main").evaluate(scrollOn))) return;
  }
}
