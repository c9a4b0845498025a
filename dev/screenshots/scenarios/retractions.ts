import { expect } from "@playwright/test";

import {
  addOfflineSession,
  openColumn,
  openNewestSession,
} from "../../playwright/open-session";
import { scenario } from "../scenario";

const TITLE = "Retractions local exam";

scenario("6 areas", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("demo");
  await openNewestSession(page, "Marchetti");
  await openColumn(page, TITLE);
  await captureScreen("six-areas");
});

scenario("many findings", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("demo");
  await openNewestSession(page, "Vasconcelos");
  await openColumn(page, TITLE);
  await captureScreen("six-areas-many", { fullHeight: true });

  for (const name of ["Cervical", "Shoulder"]) {
    await page.getByRole("tab", { name }).click();
    await expect(page.getByRole("tab", { name, selected: true })).toBeVisible();
    await captureScreen(name.toLowerCase(), { fullHeight: true });
  }
});

scenario("follow-up exam", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("demo");
  await addOfflineSession(page, "Marchetti");
  await openColumn(page, TITLE);
  await captureScreen("empty");

  await page.getByRole("checkbox", { name: "Flat back" }).click();
  await page.getByRole("button", { name: "Same as last" }).click();
  await expect(page.getByRole("button", { name: "Undo" })).toBeVisible();
  await captureScreen("same-as-last");
});
