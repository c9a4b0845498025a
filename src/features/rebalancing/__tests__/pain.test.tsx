import { fireEvent, screen } from "@testing-library/react-native";

import { applyExternalChange } from "../../../../dev/testing/advance-time";
import { getButton } from "../../../../dev/testing/queries";
import { getPainScore, renderRebalancing } from "./render-rebalancing";

function emitSliderEvent(eventName: string, score: number) {
  return applyExternalChange(() =>
    fireEvent(screen.getByLabelText("Pain (NRS)"), eventName, score),
  );
}

test("a tapped 0 is recorded", async () => {
  const { user, readSyncedPhases } = await renderRebalancing();

  await user.press(getPainScore(0));

  expect((await readSyncedPhases()).pre?.nrs).toBe(0);
});

test("releasing the unset slider at its start records 0", async () => {
  await renderRebalancing();

  await emitSliderEvent("slidingStart", 0);
  await emitSliderEvent("slidingComplete", 0);

  expect(getPainScore(0)).toBeChecked();
});

test("a drag saves nothing until its release", async () => {
  const { readSyncedPhases } = await renderRebalancing();
  await emitSliderEvent("slidingStart", 0);
  await emitSliderEvent("valueChange", 3);
  expect(getPainScore(3)).toBeChecked();
  expect((await readSyncedPhases()).pre).toBeNull();

  await emitSliderEvent("slidingComplete", 6);

  expect((await readSyncedPhases()).pre?.nrs).toBe(6);
});

test("a screen reader's adjustment is saved at once", async () => {
  const { readSyncedPhases } = await renderRebalancing({ pre: { nrs: 4 } });

  await emitSliderEvent("valueChange", 5);

  expect((await readSyncedPhases()).pre?.nrs).toBe(5);
});

test("Clear unsets the score", async () => {
  const { user, readSyncedPhases } = await renderRebalancing({
    pre: { nrs: 4 },
  });

  await user.press(getButton("Clear pain"));

  expect((await readSyncedPhases()).pre?.nrs).toBeNull();
});

test("the last recorded pain is a hint, and the score starts unset", async () => {
  await renderRebalancing({
    earlierSessions: [
      { pre: { nrs: 7 }, post: { nrs: 4 } },
      { pre: { angleDeg: 60 } },
    ],
  });

  expect(screen.getByText("On 5 Dec 2026: Pre 7 · Post 4")).toBeVisible();
  expect(screen.queryByRole("radio", { checked: true })).toBeNull();
});
