import { fireEvent, screen } from "@testing-library/react-native";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import { Path } from "react-native-svg";

import { applyExternalChange } from "../../../../dev/testing/advance-time";
import {
  openScreen,
  renderSignedInApp,
} from "../../../../dev/testing/render-app";
import {
  buildCycleRows,
  type SessionValues,
} from "../../rebalancing/__tests__/build-cycle-rows";
import { buildPainSession } from "./build-series";

const SESSIONS_WITH_GAP = [
  buildPainSession(9, null),
  {},
  buildPainSession(5, 2),
];

async function renderCycle(sessionValues: SessionValues[]) {
  const { rows, ...params } = buildCycleRows(sessionValues);
  const app = await renderSignedInApp({ rows });
  await openScreen("CycleDetail", params);
  return app;
}

/** Jest runs no layout, and the chart is drawn only once it has a width. */
async function renderChart(sessionValues: SessionValues[]) {
  const app = await renderCycle(sessionValues);
  await applyExternalChange(() =>
    fireEvent(screen.getByRole("img", { name: /^Pain/ }), "layout", {
      nativeEvent: { layout: { width: 324 } },
    }),
  );
  return app;
}

test("a cycle without measurements says when the chart appears", async () => {
  await renderCycle([{}]);

  expect(screen.getByText("No progress to chart yet")).toBeVisible();
});

test("the chart has a text alternative", async () => {
  await renderCycle(SESSIONS_WITH_GAP);

  expect(
    screen.getByRole("img", { name: "Pain (NRS) · 9 to 2 in 3 sessions" }),
  ).toBeVisible();
});

test("the chart and the session row agree on the latest session", async () => {
  await renderCycle(SESSIONS_WITH_GAP);

  expect(screen.getByText("Pre 5 · Post 2")).toBeVisible();
  expect(screen.getByLabelText("Pain: 60.0%, Improved")).toBeOnTheScreen();
});

test("Previous values steps over a session without values", async () => {
  const { user } = await renderCycle(SESSIONS_WITH_GAP);

  await user.press(screen.getByRole("button", { name: "Previous values" }));

  expect(screen.getByText("Session 1 · 5 Dec 2026")).toBeVisible();
  expect(screen.getByText("Pre 9 · Post –")).toBeVisible();
});

test("a tap on the chart shows the nearest session's values", async () => {
  await renderChart(SESSIONS_WITH_GAP);

  await applyExternalChange(() =>
    fireGestureHandler(getByGestureTestId("chart-tap"), [{ x: 60 }]),
  );

  expect(screen.getByText("Session 1 · 5 Dec 2026")).toBeVisible();
});

test("a drag across the chart shows the values of the session where it ends", async () => {
  await renderChart([9, 7, 5].map((nrs) => buildPainSession(nrs, 2)));

  await applyExternalChange(() =>
    fireGestureHandler(getByGestureTestId("chart-drag"), [
      { x: 40 },
      { x: 60 },
      { x: 170 },
    ]),
  );

  expect(screen.getByText("Pre 7 · Post 2")).toBeVisible();
});

test("a dashed line's view is not reused for a solid line", async () => {
  const { user } = await renderChart([
    { pre: { nrs: 4 }, post: { angleDeg: 60 } },
  ]);
  const dashedViews = screen
    .UNSAFE_getAllByType(Path)
    .filter(({ props }) => props.strokeDasharray)
    .map(({ instance }) => instance);

  await user.press(screen.getByRole("radio", { name: "Angle" }));

  expect(
    screen
      .UNSAFE_getAllByType(Path)
      .some(({ instance }) => dashedViews.includes(instance)),
  ).toBe(false);
});

test("all values can be listed, newest first", async () => {
  const { user } = await renderCycle(SESSIONS_WITH_GAP);

  await user.press(screen.getByRole("button", { name: "List all values" }));

  expect(
    screen.getAllByText(/^Pre \d/).map(({ props }) => props.children),
  ).toEqual(["Pre 5 · Post 2", "Pre 9 · Post –"]);
});

test("the angle chart shows one joint at a time", async () => {
  const { user } = await renderCycle([
    { pre: { angleDeg: 110, angleJoint: "Knee" }, post: { angleDeg: 120 } },
    { pre: { nrs: 4, angleDeg: 60, angleJoint: "Hip" } },
  ]);

  await user.press(screen.getByRole("radio", { name: "Angle" }));
  await user.press(screen.getByRole("radio", { name: "Knee" }));

  expect(
    screen.getByRole("img", {
      name: "Compensation angle · Knee · 110° to 120° in 1 session",
    }),
  ).toBeVisible();
});
