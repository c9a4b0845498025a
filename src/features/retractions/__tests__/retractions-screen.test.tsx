import { screen } from "@testing-library/react-native";

import { renderSession } from "../../sessions/__tests__/render-session";

const FLAT_FEET = "six-areas-foot-planus";
const VARUS_KNEES = "six-areas-knee-varus";

async function renderExam(retractionCells = [], options = {}) {
  const app = await renderSession({ session: { retractionCells }, ...options });
  await app.pressButton(/^Retractions local exam/);
  return {
    ...app,
    getSyncedCellIds: async () =>
      (await app.getSyncedSession()).retractionCells,
  };
}

function renderFollowUpExam(retractionCells) {
  return renderExam(retractionCells, {
    earlierSessions: [{ date: "2027-01-02", retractionCells: [FLAT_FEET] }],
  });
}

test("highlighting a cell updates the summary at once", async () => {
  const { pressCheckbox } = await renderExam([FLAT_FEET]);

  await pressCheckbox("Flat back");

  expect(screen.getByRole("checkbox", { name: "Flat back" })).toBeChecked();
  expect(screen.getByText("2 findings")).toBeVisible();
  expect(
    screen.getByText("6 areas: Flat back · 6 areas: Flat feet"),
  ).toBeVisible();
});

test("the summary starts with the findings of the visible table", async () => {
  const { user, pressCheckbox } = await renderExam([FLAT_FEET]);
  await user.press(screen.getByRole("tab", { name: "Cervical" }));

  await pressCheckbox("Forward head");

  expect(
    screen.getByText("Cervical: Forward head · 6 areas: Flat feet"),
  ).toBeVisible();
});

test("tapping a highlighted cell clears that cell alone", async () => {
  const { pressCheckbox, getSyncedCellIds } = await renderExam([
    FLAT_FEET,
    "jaw-deviation-left",
  ]);

  await pressCheckbox("Flat feet");

  expect(await getSyncedCellIds()).toEqual(["jaw-deviation-left"]);
});

test("each tab counts the findings of its table", async () => {
  await renderExam([FLAT_FEET, VARUS_KNEES, "cervical-rotation-left"]);

  const [sixAreasTab, cervicalTab, shoulderTab] = screen.getAllByRole("tab");

  expect(sixAreasTab).toHaveTextContent("6 areas2");
  expect(cervicalTab).toHaveTextContent("Cervical1");
  expect(shoulderTab).toHaveTextContent("Shoulder");
});

test("a cell can be highlighted on a small phone with 200% text", async () => {
  const { user, pressCheckbox, getSyncedCellIds } = await renderExam([], {
    windowWidth: 320,
    fontScale: 2,
  });
  await user.press(screen.getByRole("tab", { name: "Shoulder" }));

  await pressCheckbox("Right elbow bent");

  expect(await getSyncedCellIds()).toEqual(["shoulder-elbow-flexion-right"]);
});

describe("Same as last", () => {
  test("copies the findings of the newest earlier exam", async () => {
    const { pressButton, getSyncedCellIds } = await renderExam([], {
      earlierSessions: [
        { date: "2026-12-12", retractionCells: [VARUS_KNEES] },
        { date: "2026-12-19", retractionCells: [FLAT_FEET] },
        { date: "2027-01-02", retractionCells: [] },
      ],
    });

    await pressButton("Same as last");

    expect(screen.getByText("Copied from 19 Dec 2026.")).toBeOnTheScreen();
    expect(await getSyncedCellIds()).toEqual([FLAT_FEET]);
  });

  test("says when it replaced findings", async () => {
    const { pressButton } = await renderFollowUpExam([VARUS_KNEES]);

    await pressButton("Same as last");

    expect(
      screen.getByText("Your marks were replaced with those of 2 Jan 2027."),
    ).toBeOnTheScreen();
  });

  test("can be undone, even after a double tap", async () => {
    const { user, pressButton, getSyncedCellIds } = await renderFollowUpExam([
      VARUS_KNEES,
    ]);
    await user.pressTwice(screen.getByRole("button", { name: "Same as last" }));

    await pressButton("Undo");

    expect(await getSyncedCellIds()).toEqual([VARUS_KNEES]);
  });

  test("is absent when no earlier session has findings", async () => {
    await renderExam([], { earlierSessions: [{ date: "2027-01-02" }] });

    expect(screen.queryByRole("button", { name: "Same as last" })).toBeNull();
  });

  test("is absent when the findings already match", async () => {
    await renderFollowUpExam([FLAT_FEET]);

    expect(screen.queryByRole("button", { name: "Same as last" })).toBeNull();
  });
});
