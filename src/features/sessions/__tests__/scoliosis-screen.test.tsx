import { screen } from "@testing-library/react-native";

import { buildScoliosis } from "../../../../dev/fakes/row-factories";
import { renderSession } from "./render-session";

function buildScoliosisValues(values) {
  return {
    scoliosisEnabled: true,
    scoliosis: buildScoliosis({ curveType: "thoracic", ...values }),
  };
}

async function renderScoliosis(values = {}, options = {}) {
  const app = await renderSession({
    session: buildScoliosisValues(values),
    ...options,
  });
  await app.pressButton(/Thoracic curve/);
  return app;
}

function pressSwitch(user) {
  return user.press(screen.getByRole("switch", { name: "Scoliosis overview" }));
}

test("a new overview saves every field", async () => {
  const { user, pressButton, getSyncedSession } = await renderSession();
  await pressSwitch(user);
  await pressButton("Add the curve and measurements");

  await user.press(screen.getByRole("radio", { name: "Double" }));
  await user.press(screen.getByRole("radio", { name: "Right" }));
  await user.paste(screen.getByLabelText("Cobb angle"), "21,5");
  await user.paste(screen.getByLabelText("Second Cobb angle"), " 18° ");
  await user.paste(screen.getByLabelText("Gibbosity height"), "12");
  await user.paste(screen.getByLabelText("Trunk rotation"), "7");
  await user.paste(screen.getByLabelText("Scoliosis notes"), " Risser 2 ");

  expect((await getSyncedSession()).scoliosis).toEqual({
    curveType: "double",
    side: "right",
    cobbDeg: 21.5,
    secondCobbDeg: 18,
    gibbosityMm: 12,
    trunkRotationDeg: 7,
    notes: "Risser 2",
  });
});

test("turning the overview off hides its summary", async () => {
  const { user } = await renderSession({
    session: buildScoliosisValues({ cobbDeg: 21 }),
  });

  await pressSwitch(user);

  expect(screen.queryByText("Cobb angle: 21°")).toBeNull();
});

test("turning the overview off and on loses no value", async () => {
  const { user, waitUntilSynced } = await renderSession({
    session: buildScoliosisValues({ cobbDeg: 21 }),
  });

  await pressSwitch(user);
  await waitUntilSynced();
  await pressSwitch(user);

  expect(screen.getByText("Cobb angle: 21°")).toBeVisible();
});

test("a single curve has no second Cobb angle", async () => {
  await renderScoliosis();

  expect(screen.queryByLabelText("Second Cobb angle")).toBeNull();
});

test("pressing the selected side clears it", async () => {
  const { user, getSyncedSession } = await renderScoliosis({ side: "left" });

  await user.press(screen.getByRole("radio", { name: "Left" }));

  expect((await getSyncedSession()).scoliosis.side).toBeNull();
});

test.each([
  ["91", "Enter a value from 0 to 90."],
  ["2o", "Enter a number, such as 12.5."],
])(
  "the Cobb angle %s is refused and the stored one survives",
  async (text, message) => {
    const { user, getSyncedSession } = await renderScoliosis({ cobbDeg: 21 });

    await user.paste(screen.getByLabelText("Cobb angle"), text);

    expect((await getSyncedSession()).scoliosis.cobbDeg).toBe(21);
    expect(screen.getByRole("alert")).toHaveTextContent(message);
  },
);

test("going back asks before discarding an invalid measurement", async () => {
  const { user } = await renderScoliosis();
  await user.paste(screen.getByLabelText("Cobb angle"), "210");

  await user.goBack();

  expect(
    screen.getByText("Cobb angle · Enter a value from 0 to 90."),
  ).toBeOnTheScreen();
});

test("choosing a side while an angle is being typed keeps both", async () => {
  const { user, getSyncedSession } = await renderScoliosis();

  await user.type(screen.getByLabelText("Cobb angle"), "24", {
    skipBlur: true,
  });
  await user.press(screen.getByRole("radio", { name: "Left" }));

  expect((await getSyncedSession()).scoliosis).toMatchObject({
    cobbDeg: 24,
    side: "left",
  });
});

test("an earlier measurement is a hint, never a value", async () => {
  const earlierSession = {
    date: "2026-12-19",
    ...buildScoliosisValues({ cobbDeg: 26 }),
  };

  await renderScoliosis({}, { earlierSessions: [earlierSession] });

  expect(screen.getByText("Last: 26°, 19 Dec 2026")).toBeVisible();
  expect(screen.getByLabelText("Cobb angle")).toHaveDisplayValue("");
});
