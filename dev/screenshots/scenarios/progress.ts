import { expect } from "@playwright/test";

import { openNewestCycle } from "../../playwright/open-cycle";
import { scenario } from "../scenario";
import { seedCycle, type SessionMeasurements } from "../seed-cycle";

/** Pain eases over the years, with flare-ups. The measured joint changes once. */
function buildLongTermSession(index: number): SessionMeasurements {
  const nrs = Math.round(
    7.5 - index / 75 + 1.4 * Math.sin(index / 11) + 0.7 * Math.sin(index * 1.7),
  );
  const angleDeg = 90 - 5 * nrs;
  const angleJoint = index < 120 ? "Trunk flexion" : "Hip flexion, right";
  return [
    { phase: "pre", nrs, angleDeg, angleJoint },
    {
      phase: "post",
      nrs: Math.floor(nrs * 0.6),
      angleDeg: angleDeg + 12,
      angleJoint,
    },
  ];
}

scenario("seven sessions", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("demo");
  await openNewestCycle(page, "Marchetti");
  await captureScreen("pain", { fullHeight: true });
  await page.getByRole("radio", { name: "Rebalancing" }).click();
  await captureScreen("rebalancing");
  await page.getByRole("radio", { name: "Angle" }).click();
  await page.getByRole("img", { name: /^Compensation angle/ }).click();
  await expect(page.getByText(/^Session 4 ·/)).toBeVisible();
  await captureScreen("angle-selected");
  await page.getByRole("button", { name: "List all values" }).click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen("all-values");
});

for (const [name, lastName] of [
  ["1-session", "Santoro"],
  ["2-sessions", "Oliveira"],
  ["60-sessions", "Lefèvre"],
] as const) {
  scenario(name, async ({ page, launchSignedIn, captureScreen }) => {
    await launchSignedIn("demo");
    await openNewestCycle(page, lastName);
    await captureScreen(name);
  });
}

scenario("300 sessions", async ({ page, launchSignedIn, captureScreen }) => {
  const sessions = [...Array(300).keys()].map(buildLongTermSession);
  await seedCycle(await launchSignedIn("empty"), sessions);
  await openNewestCycle(page, "Marchetti");
  await expect(page.getByRole("img", { name: /300 sessions/ })).toBeVisible();
  await captureScreen("300-sessions");
  await page.getByRole("radio", { name: "Angle" }).click();
  await captureScreen("two-joints");
});

scenario("scoliosis", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("demo");
  await openNewestCycle(page, "Ferrer");
  await page.getByRole("radio", { name: "Cobb angle" }).click();
  await captureScreen("cobb-angle", { fullHeight: true });
  await page.getByRole("radio", { name: "Gibbosity" }).click();
  await captureScreen("gibbosity");
});

scenario("no values", async ({ page, launchSignedIn, captureScreen }) => {
  await seedCycle(await launchSignedIn("empty"), [[]]);
  await openNewestCycle(page, "Marchetti");
  await captureScreen("empty");
});
