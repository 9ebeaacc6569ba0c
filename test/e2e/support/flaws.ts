import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import { RAW_VALUE } from "../../support/route-table";

/** Runs in the page. */
function measure(rawValue: RegExp) {
  const CONTROLS =
    "button, a, input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]";
  const isShown = (element) =>
    element.checkVisibility({ visibilityProperty: true }) &&
    !element.closest("[aria-hidden=true]");
  const slidesSideways = (element) =>
    element &&
    (getComputedStyle(element).overflowX === "auto" ||
      slidesSideways(element.parentElement));
  const flaws = [];

  for (const control of [...document.querySelectorAll(CONTROLS)].filter(
    isShown,
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.round(Math.min(width, height)) < 44)
      flaws.push(
        `${width}×${height} target: ${control.ariaLabel ?? control.textContent}`,
      );
  }

  // react-native-web gives each outermost text a direction.
  for (const text of [
    ...document.querySelectorAll("[dir=auto]:not(input, textarea)"),
  ].filter(isShown)) {
    const words = text.textContent;
    const { left, right } = text.getBoundingClientRect();
    const spills =
      text.scrollWidth > text.clientWidth + 1 &&
      getComputedStyle(text).textOverflow !== "ellipsis";
    if (
      spills ||
      ((left < -1 || right > innerWidth + 1) && !slidesSideways(text))
    )
      flaws.push(`overflow: ${words}`);
    if (rawValue.test(words)) flaws.push(`raw value: ${words}`);
  }
  return flaws;
}

/** What is wrong with the screen on show, one line for each fault. */
export async function flawsOn(page: Page) {
  // The app has no frames to look into, and the default mode opens a second page for each run.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  return [
    ...violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .map(
        ({ id, nodes: [{ html, failureSummary }] }) =>
          `${id}: ${html} ${failureSummary}`,
      ),
    ...(await page.evaluate(measure, RAW_VALUE)),
  ];
}

const KEYBOARD_HEIGHT = 300;

/** Takes a keyboard's height off the screen, and names the fields that no scrolling then brings into view. */
export async function fieldsWithoutRoom(page: Page) {
  const fields = page.locator("input, textarea").filter({ visible: true });
  if ((await fields.count()) === 0) return [];

  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });
  const covered = await fields.evaluateAll((all) =>
    all
      .filter((field) =>
        (document.querySelector("[aria-modal]") ?? document).contains(field),
      )
      .filter((field) => {
        field.scrollIntoView({ block: "center" });
        const box = field.getBoundingClientRect();
        return [-22, 22].some(
          (offset) =>
            document.elementFromPoint(
              box.x + box.width / 2,
              box.y + box.height / 2 + offset,
            ) !== field,
        );
      })
      .map((field) => field.ariaLabel),
  );
  await page.setViewportSize({ width, height });
  return covered;
}
