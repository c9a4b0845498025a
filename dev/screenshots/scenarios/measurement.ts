import { expect } from "@playwright/test";

import { enableCondition } from "../../playwright/conditions";
import { getButton } from "../../playwright/controls";
import { dragElement, openMeasurement } from "../../playwright/open-images";
import { openNewestSession } from "../../playwright/open-session";
import { scenario } from "../scenario";

scenario("angle", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("demo");
  await openNewestSession(page, "Marchetti");
  await page
    .getByRole("button", { name: /^Image of.*°/ })
    .first()
    .click();
  await openMeasurement(page);
  await page.getByRole("radio", { name: "B" }).click();
  await captureScreen("angle");

  await enableCondition(page, "offline");
  await dragElement(page.getByRole("button", { name: /^Point C/ }), {
    x: 8,
    y: -6,
  });
  await getButton(page, "Use as Pre").click();
  await expect(getButton(page, "Undo")).toBeVisible();
  await captureScreen("angle-used");
});

scenario("plumb line", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("demo");
  await openNewestSession(page, "Marchetti");
  await page.getByRole("button", { name: /^Image of[^°]*$/ }).click();
  await openMeasurement(page);
  await captureScreen("angle-unmeasured");

  await page.getByRole("tab", { name: "Plumb line" }).click();
  await page.getByRole("checkbox", { name: "Grid" }).click();
  await captureScreen("plumb-line");
});

scenario(
  "before and after",
  async ({ page, launchSignedIn, captureScreen }) => {
    await launchSignedIn("demo");
    await page.getByRole("button", { name: "Marchetti" }).click();
    await page.getByRole("button", { name: "See all" }).click();
    await getButton(page, "Before and after").click();
    await expect(page.getByRole("radio", { checked: true })).toHaveCount(2);
    await expect(page.getByRole("radio", { name: "Downloading" })).toHaveCount(
      0,
    );
    await captureScreen("before-after");

    await page.getByRole("checkbox", { name: "Grid" }).click();
    await page.getByRole("checkbox", { name: "Enlarge" }).click();
    await captureScreen("before-after-enlarged");
  },
);
