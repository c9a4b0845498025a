import { expect, type Page } from "@playwright/test";

import { submitSignIn } from "../dev/playwright/account-steps";
import { generateCredentials } from "../dev/playwright/accounts";
import {
  disableCondition,
  enableCondition,
} from "../dev/playwright/conditions";
import {
  getButton,
  getField,
  pressBack,
  pressButton,
} from "../dev/playwright/controls";
import { test } from "../dev/playwright/fixtures";
import { launchApp } from "../dev/playwright/launch-app";
import { openColumn, openNewestSession } from "../dev/playwright/open-session";

const PRE = {
  nrs: 8,
  angle: "60",
  postures: [
    "Forward head",
    "Raised shoulders",
    "Rounded shoulders",
    "Tilted pelvis",
  ],
};
const POST = { nrs: 4, angle: "75", postures: ["Forward head"] };

function getOfflineBanner(page: Page) {
  return page
    .getByText("Offline – changes will sync")
    .filter({ visible: true });
}

async function enterPhase(page: Page, { nrs, angle, postures }: typeof PRE) {
  await page.getByRole("radio", { name: `Pain ${nrs} of 10` }).click();
  await getField(page, "Compensation angle").fill(angle);
  for (const posture of postures) {
    const name = `${posture} · Standing, arms closed`;
    await page.getByRole("checkbox", { name }).click();
  }
}

async function expectFindings(page: Page) {
  const column = getButton(page, /^Retractions local exam/);
  await expect(column).toContainText("6 areas: Flat back");
  await expect(column).toContainText("Cervical: Forward head");
}

async function expectComparison(page: Page) {
  for (const [name, change] of [
    ["Rebalancing tests", "75.0%"],
    ["Pain (NRS)", "50.0%"],
    ["Compensation angle", "25.0%"],
  ]) {
    const row = page.getByRole("group", { name });
    await expect(row.getByText(change, { exact: true })).toBeVisible();
    await expect(row).toContainText("Improved");
  }
}

test("a new therapist's first assessment, finished offline, reaches a second device", async ({
  page,
  secondPage,
}) => {
  const credentials = generateCredentials();

  await test.step("register", async () => {
    await launchApp(page);
    await pressButton(page, /Create an account/);
    await getField(page, "Email").fill(credentials.email);
    await getField(page, "Password").fill(credentials.password);
    await pressButton(page, "Create account");
    await expect(page.getByText("No patients yet")).toBeVisible();
  });

  await test.step("add a patient", async () => {
    await getButton(page, "Add patient").first().click();
    await getField(page, "First name").fill("Sofia");
    await getField(page, "Last name").fill("Bianchi");
    await pressButton(page, "Save");
  });

  await test.step("load the standard lists and open a cycle", async () => {
    await pressButton(page, "Add cycle");
    await pressButton(page, "Load standard GPR lists");
    await page.getByRole("checkbox", { name: "Lumbar" }).click();
    await pressButton(page, "Save");
    await pressButton(page, /^Lumbar/);
  });

  await test.step("record the exam of a new session", async () => {
    await pressButton(page, "Add session");
    await openColumn(page, "Retractions local exam");
    await page.getByRole("checkbox", { name: "Flat back" }).click();
    await page.getByRole("tab", { name: "Cervical" }).click();
    await page.getByRole("checkbox", { name: "Forward head" }).click();
    await pressBack(page);
    await expectFindings(page);
  });

  await test.step("enter Pre and Post offline, and compare them", async () => {
    await enableCondition(page, "offline");
    await expect(getOfflineBanner(page)).toBeVisible();
    await openColumn(page, "Rebalancing");
    await enterPhase(page, PRE);
    await pressButton(page, "Continue to Post");
    await enterPhase(page, POST);
    await pressButton(page, "Compare Pre and Post");
    await expectComparison(page);
  });

  await test.step("restart the app, then reconnect", async () => {
    await page.getByRole("status", { name: "Saved", exact: true }).waitFor();
    await page.reload();
    await expect(getButton(page, /Sofia Bianchi/)).toBeVisible();
    await expect(getOfflineBanner(page)).toBeVisible();
    await disableCondition(page, "offline");
    await expect(getOfflineBanner(page)).toBeHidden();
  });

  await test.step("read the same records on a second device", async () => {
    await launchApp(secondPage);
    await submitSignIn(secondPage, credentials);
    await openNewestSession(secondPage, "Bianchi");
    await expectFindings(secondPage);
    await openColumn(secondPage, "Rebalancing");
    await secondPage.getByRole("tab", { name: "Compare" }).click();
    await expectComparison(secondPage);
    await expect(
      secondPage.getByRole("group", { name: "Still present" }),
    ).toContainText("Forward head");
  });
});
