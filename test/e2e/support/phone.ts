import { expect, type Page } from "@playwright/test";
import type { TestUser } from "../../support/test-server";

export type Phone = ReturnType<typeof phoneOn>;

/** Drives the app as a user does: by what is written on the screen. */
export function phoneOn(page: Page, url: string) {
  const control = (name: string | RegExp) =>
    ["button", "tab", "radio", "checkbox", "link"]
      .map((role) => page.getByRole(role, { name }))
      .reduce((all, one) => all.or(one));
  const text = (words: string | RegExp) =>
    page.getByText(words).filter({ visible: true });
  const field = (label: string) =>
    page
      .locator("input, textarea")
      .and(page.getByLabel(label, { exact: true }))
      .filter({ visible: true });

  const phone = {
    page,
    text,
    field,
    control,
    taps: 0,

    /** Opens the app, signed in as `user` if one is given. */
    async open(route = "/", user?: TestUser) {
      if (user) {
        await page.goto(`${url}/api/v1/health`);
        await page.evaluate(
          (tokens) => sessionStorage.setItem("somogo.tokens", tokens),
          JSON.stringify(await user.freshTokens()),
        );
      }
      await page.goto(url + route);
    },

    /** A string matches the start of a control's name, and an open sheet's controls come first. */
    async tap(name: string | RegExp) {
      const pattern =
        typeof name === "string"
          ? new RegExp(
              `^${name.replace(/[.*+?()[\]$]/g, "\\$&").replaceAll(" ", "\\s")}(?![a-zé])`,
            )
          : name;
      // A sheet gets its dialog role only once it has faded in.
      const sheet = page.locator("[aria-modal]").last();
      await (
        (await sheet.count())
          ? sheet.locator(control(pattern)).or(control(pattern)).last()
          : control(pattern).first()
      ).click();
      phone.taps += 1;
    },

    type: (label: string, value: string) => field(label).fill(value),
    sees: (words: string | RegExp) => expect(text(words).first()).toBeVisible(),
    doesNotSee: (words: string | RegExp) => expect(text(words)).toHaveCount(0),

    /** From the Payment screen to its outcome. The provider's page costs no tap. */
    async pay(method?: string, answer = "Payer") {
      if (method) await phone.tap(method);
      await phone.tap(/^Payer\s\d/);
      if (method === "Solde") return;
      await page.waitForURL(/\/dev\/checkout\//);
      await page.getByRole("button", { name: answer }).click();
      await page.waitForURL((address) =>
        address.pathname.startsWith("/checkout/"),
      );
    },

    /** Makes the API unreachable while the app's own files still load, as on a phone with no network. */
    async cutNetwork() {
      await page.route("**/api/**", (route) => route.abort());
      await page.evaluate(() => {
        Object.defineProperty(navigator, "onLine", {
          value: false,
          configurable: true,
        });
        dispatchEvent(new Event("offline"));
      });
    },
    restoreNetwork: () => page.unroute("**/api/**"),

    /** The HTML last handed to the print dialog. */
    printedHtml: () => page.locator("#printed-document").getAttribute("srcdoc"),

    /** Saves a screenshot when SCREENSHOTS names a folder. */
    async picture(name: string) {
      if (!process.env.SCREENSHOTS) return;
      await page.waitForTimeout(500);
      await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}.png` });
    },
  };
  return phone;
}
