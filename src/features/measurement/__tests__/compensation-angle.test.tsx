import { screen } from "@testing-library/react-native";

import { buildRebalancingRecord } from "../../../../dev/fakes/row-factories";
import { getButton } from "../../../../dev/testing/queries";
import {
  buildSessionImage,
  patientId,
  pressButtons,
  session,
} from "../../images/__tests__/render-images";
import { buildMeasuredImage, renderMeasurement } from "./render-measurement";

function renderWithPreAngle() {
  const preRecord = buildRebalancingRecord({
    patientId,
    sessionId: session.id,
    phase: "pre",
    angleDeg: 60,
    angleJoint: "Hip flexion",
  });
  return renderMeasurement(buildMeasuredImage(), {
    rows: { rebalancingRecords: [preRecord] },
  });
}

test("one tap stores the Post angle with Pre's joint", async () => {
  const { user, account, waitUntilSynced } = await renderWithPreAngle();

  await pressButtons(user, "Use as Post");
  await waitUntilSynced();

  expect(account.getRows().rebalancingRecords).toMatchObject([
    { phase: "pre", angleDeg: 60 },
    { phase: "post", angleDeg: 36.9, angleJoint: "Hip flexion" },
  ]);
});

test("replacing an angle names both values", async () => {
  const { user } = await renderWithPreAngle();

  await pressButtons(user, "Use as Pre");

  expect(
    screen.getByText("Pre compensation angle changed from 60° to 36.9°."),
  ).toBeOnTheScreen();
});

test("Undo restores the replaced angle, also after a second tap", async () => {
  const { user, account, waitUntilSynced } = await renderWithPreAngle();
  await pressButtons(user, "Use as Pre", "Pre angle");

  await pressButtons(user, "Undo");
  await waitUntilSynced();

  expect(account.getRows().rebalancingRecords).toMatchObject([
    { angleDeg: 60 },
  ]);
});

test("an angle cannot be used before it is measured", async () => {
  await renderMeasurement(buildSessionImage());

  expect(getButton("Use as Pre")).toBeDisabled();
});

test("an image without a session offers no phase", async () => {
  await renderMeasurement(buildMeasuredImage({ sessionId: null }));

  expect(screen.queryByRole("button", { name: /^Use as/ })).toBeNull();
});
