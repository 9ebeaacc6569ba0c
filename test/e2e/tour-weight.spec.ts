import { sql } from "@/server/platform/sql";
import { NAMES } from "../support/lived-in-names";
import { ROUTES } from "../support/route-table";
import { expect } from "./support/fixtures";
import { test, watchLoading } from "./support/tour";

test("a returning user's Home draws from the cache, then needs one round of requests", async ({
  phone,
  account: { user },
}) => {
  const untilLoaded = watchLoading(phone);
  await phone.open("/", user);
  await phone.sees(NAMES.relative);
  await untilLoaded();

  const asked = [];
  let answerAll;
  const answers = new Promise((resolve) => (answerAll = resolve));
  await phone.page.route("**/api/**", async (route) => {
    asked.push(new URL(route.request().url()).pathname);
    await answers;
    await route.continue();
  });
  await phone.page.reload();
  for (const saved of [
    "Marie-Ange",
    NAMES.relative,
    /^8\d\d.\d{3}.FCFA/,
    /25.000/,
  ])
    await phone.sees(saved);
  // Whatever is asked after this pause was waiting for an answer.
  await phone.page.waitForTimeout(1000);
  const firstRound = [...new Set(asked)];

  answerAll();
  await untilLoaded();
  await phone.page.waitForTimeout(1000);
  expect(firstRound).toContain("/api/v1/me");
  expect(asked).toEqual(firstRound);
});

for (const file of ["shop/index", "stays/index"]) {
  test(`the first screen of ${file} loads at most 300 kB of pictures`, async ({
    newPhone,
    account: { user, records },
  }) => {
    const phone = await newPhone({ deviceScaleFactor: 3 });
    const untilLoaded = watchLoading(phone);
    const pictures = [];
    phone.page.on("response", (response) => {
      if (response.url().includes("/media/")) pictures.push(response.body());
    });
    const [url, shows] = ROUTES[file](records);
    await phone.open(url, user);
    await phone.sees(shows);
    await untilLoaded();

    expect(pictures.length).toBeGreaterThan(1);
    expect(
      Buffer.concat(await Promise.all(pictures)).length,
    ).toBeLessThanOrEqual(300_000);
  });
}

test("a list of 1,000 rows keeps under 100 of them drawn", async ({
  server,
  phone,
  account,
}) => {
  const reader = await server.signUp();
  await server.db.run(sql`
    insert into notifications (id, user_id, topic, text, route, created_at)
    select gen_random_uuid(), ${reader.id}, topic, jsonb_set(text, '{fr,title}', to_jsonb('Avis ' || n)), route, created_at
    from (select * from notifications where user_id = ${account.user.id} limit 1) model, generate_series(1000, 1, -1) n`);
  await phone.open("/inbox", reader);
  await phone.sees(/^Avis 1$/);

  const mostDrawn = await phone.page
    .getByRole("main")
    .evaluate(async (main) => {
      const list = [...main.querySelectorAll("*")].find(
        (box) => getComputedStyle(box).overflowY === "auto",
      );
      let most = 0;
      while (!main.textContent.includes("Avis 1000")) {
        list.scrollTop += 2 * list.clientHeight;
        await new Promise((resolve) => setTimeout(resolve, 60));
        most = Math.max(most, main.querySelectorAll("[role=button]").length);
      }
      return most;
    });
  expect(mostDrawn).toBeGreaterThan(5);
  expect(mostDrawn).toBeLessThan(100);
});
