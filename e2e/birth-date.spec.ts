import { expect } from "@playwright/test";

import { registerAccount } from "../dev/playwright/accounts";
import { test } from "../dev/playwright/fixtures";
import { launchApp } from "../dev/playwright/launch-app";

test.use({ timezoneId: "America/Sao_Paulo" });

test("a birth date saved in São Paulo keeps its day in Auckland", async ({
  page,
  browser,
}) => {
  const account = await registerAccount();
  await launchApp(page, account);
  await page.getByRole("button", { name: "Add patient" }).first().click();
  await page.getByLabel("First name").fill("Inês");
  await page.getByLabel("Last name").fill("Carvalho");
  await page.getByLabel("Date of birth").pressSequentially("01031984");
  await page.getByRole("button", { name: "Save" }).click();

  const aucklandPage = await browser.newPage({
    timezoneId: "Pacific/Auckland",
  });
  await launchApp(aucklandPage, account);
  await aucklandPage.getByRole("button", { name: "Born 1 Mar 1984" }).click();
  await aucklandPage.getByRole("button", { name: "Edit" }).click();

  await expect(aucklandPage.getByLabel("Date of birth")).toHaveValue(
    "01/03/1984",
  );
  await aucklandPage.close();
});
