import { readdirSync } from "node:fs";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { queryClient } from "@/core/api/query-client";
import { isBeforeSignIn, RAW_VALUE, ROUTES } from "../support/route-table";
import { launchApp } from "./support/launch-app";
import { connectToRealApi } from "./support/real-api";

let api;
beforeAll(async () => {
  api = await connectToRealApi();
});
afterAll(() => api.stop());

const count = (words) => screen.queryAllByText(words, { exact: false }).length;

/** Timers are fake here, so each step waits for the server's answers before it moves them on. */
async function untilLoaded() {
  for (let step = 0, quietSteps = 0; quietSteps < 3; step++) {
    expect(step).toBeLessThan(50);
    await act(async () => {
      await api.untilAnswered();
      await jest.advanceTimersByTimeAsync(20);
    });
    quietSteps =
      queryClient.isFetching() + queryClient.isMutating() ? 0 : quietSteps + 1;
  }
  expect(screen.queryAllByLabelText("Chargement").length).toBe(0);
}

/** A browser forgives text outside a Text; a phone does not. */
const strayTexts = ({ type, children }) =>
  type === "Text"
    ? []
    : (children ?? []).flatMap((child) =>
        typeof child === "string" ? [child] : strayTexts(child),
      );

test("the table has every route file, and no other", () => {
  const files = readdirSync("app", { recursive: true })
    .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
    .map((file) => file.slice(0, -".tsx".length));
  expect(Object.keys(ROUTES).sort()).toEqual(files.sort());
});

test.each(Object.keys(ROUTES))(
  "%s opens from a link with real data, and Back leads Home",
  async (file) => {
    const [url, shows] = ROUTES[file](api.records);
    const strangers = {
      "auth/sign-in": null,
      "auth/welcome": api.newcomerTokens,
    };
    await launchApp(url, isBeforeSignIn(file) ? strangers[file] : api.tokens);
    await untilLoaded();

    expect(count(shows ?? /\w/)).toBeGreaterThan(0);
    expect(count("Chargement impossible")).toBe(0);
    expect(
      screen.queryAllByText(RAW_VALUE).map(({ props }) => props.children),
    ).toEqual([]);
    expect([screen.toJSON()].flat().flatMap(strayTexts)).toEqual([]);
    expect(api.takeRefusals()).toEqual([]);
    // A reminder's link is the only one that leads on, to Payment.
    if (file !== "family/repeat/[id]")
      expect(screen).toHavePathname(url.split("?")[0]);

    const [back] = screen.queryAllByLabelText("Retour");
    if (!back) return;
    fireEvent.press(back);
    await untilLoaded();
    expect(screen).toHavePathname("/");
  },
);
