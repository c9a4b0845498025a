import { expect } from "@playwright/test";

import { scenario } from "../scenario";

scenario("cycle detail", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("demo");
  await page.getByRole("button", { name: "Giulia Marchetti" }).click();
  await page.getByRole("button", { name: "Lumbar, Pelvis" }).click();
  await expect(page.getByRole("heading", { name: "Sessions" })).toBeVisible();
  // The grid is virtualised, so its thumbnails download only once it has been in view.
  await page.getByRole("heading", { name: "Sessions" }).hover();
  await page.mouse.wheel(0, 2_000);
  await expect(page.getByRole("heading", { name: "Images" })).toBeInViewport();
  await expect(page.getByRole("button", { name: "Downloading" })).toHaveCount(
    0,
  );
  await captureScreen("detail", { fullHeight: true });

  await page.getByRole("button", { name: "Edit" }).click();
  await expect(page.getByRole("heading", { name: "Edit cycle" })).toBeVisible();
  await captureScreen("form-edit", { fullHeight: true });

  await page.getByRole("button", { name: "Delete cycle" }).click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen("form-delete");
});

scenario("long cycle", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("demo");
  await page.getByRole("button", { name: "Hélène Lefèvre" }).click();
  await page.getByRole("button", { name: "60 sessions" }).click();
  await expect(page.getByRole("heading", { name: "Sessions" })).toBeVisible();
  await captureScreen("detail-long");

  await page.getByRole("button", { name: "Go to images" }).click();
  await expect(page.getByRole("heading", { name: "Images" })).toBeInViewport();
  await captureScreen("detail-long-images");
});

scenario("first cycle", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("empty");
  await page.getByRole("button", { name: "Add patient" }).first().click();
  await page.getByLabel("First name").fill("Ana");
  await page.getByLabel("Last name").fill("Silva");
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: "Add cycle" }).click();
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("Choose at least one.")).toBeVisible();
  await captureScreen("form-empty-lists");

  await page.getByRole("button", { name: "Load standard GPR lists" }).click();
  await page.getByRole("checkbox", { name: "Lumbar" }).click();
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: "Lumbar" }).click();
  await expect(page.getByText("No sessions yet")).toBeVisible();
  await captureScreen("detail-empty");
});

scenario("no open cycle", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("demo");
  await page.getByRole("searchbox").fill("Tanaka");
  await page.getByRole("button", { name: "Yuki Tanaka" }).click();
  await page.getByRole("button", { name: "Start session" }).click();
  await expect(page.getByRole("heading", { name: "New cycle" })).toBeVisible();
  await captureScreen("form-starts-session");
});
