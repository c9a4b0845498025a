import { expect, type Page } from "@playwright/test";

import { enableCondition } from "../../playwright/conditions";
import { getButton } from "../../playwright/controls";
import { scenario } from "../scenario";

async function openPostures(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("button", { name: /^Postures/ }).click();
  await expect(getButton(page, "Add posture")).toBeVisible();
}

/** Presses `startOffsetX` past the end of the item's name, and moves without releasing. */
async function startGesture(
  page: Page,
  itemName: string,
  { startOffsetX = 0, distanceX = 0, distanceY = 0 },
): Promise<void> {
  const box = await getButton(page, itemName).boundingBox();
  if (box === null) throw new Error(`itemName is not visible: ${itemName}`);
  const x = box.x + box.width + startOffsetX;
  const y = box.y + box.height / 2;
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + distanceX, y + distanceY, { steps: 60 });
}

scenario("new lists", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("empty");
  await openPostures(page);
  await expect(page.getByText("No postures yet")).toBeVisible();
  await captureScreen("empty");

  await getButton(page, "Load standard GPR lists").click();
  await getButton(page, "Add posture").click();
  await page.getByRole("textbox", { name: "Name" }).fill("forward head ");
  await getButton(page, "Save").click();
  await expect(page.getByText("is already in this list")).toBeVisible();
  await captureScreen("duplicate-name");
});

scenario(
  "item sheet and archive",
  async ({ page, launchSignedIn, captureScreen }) => {
    await launchSignedIn("demo");
    await openPostures(page);
    await captureScreen("postures");

    await getButton(page, "Raised shoulders").click();
    await expect(getButton(page, "Move up")).toBeVisible();
    await captureScreen("item-sheet");

    await getButton(page, "Close").click();
    await page.getByRole("button", { name: /^Archived/ }).click();
    await expect(getButton(page, "Restore Locked knees")).toBeVisible();
    await captureScreen("archived");

    await enableCondition(page, "offline");
    await getButton(page, "Restore Locked knees").click();
    await expect(page.getByText("Nothing archived")).toBeVisible();
    await captureScreen("archived-empty");
  },
);

scenario("gestures", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("empty");
  await openPostures(page);
  await getButton(page, "Load standard GPR lists").click();

  await startGesture(page, "Forward head", {
    startOffsetX: 24,
    distanceY: 110,
  });
  await page.mouse.up();
  await expect(
    page.getByRole("button", { name: /^(Forward head|Raised shoulders)$/ }),
  ).toHaveText(["Raised shoulders", "Forward head"]);

  await startGesture(page, "Rounded shoulders", {
    startOffsetX: -24,
    distanceX: -120,
  });
  await page.mouse.up();
  await expect(getButton(page, "Delete Rounded shoulders")).toBeVisible();
  await captureScreen("swiped");

  await getButton(page, "Delete Rounded shoulders").click();
  await expect(getButton(page, "Undo")).toBeVisible();
  await captureScreen("undo");
});
