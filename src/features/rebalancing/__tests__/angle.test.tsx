import { screen } from "@testing-library/react-native";

import { getButton } from "../../../../dev/testing/queries";
import { getAngleInput, getTab, renderRebalancing } from "./render-rebalancing";

function getChip(name: string) {
  return screen.getByRole("radio", { name });
}

describe("the angle", () => {
  test.each(["62,5", "62.5", " 62.5° "])(
    "%p is stored as 62.5",
    async (text) => {
      const { user, readSyncedPhases } = await renderRebalancing();

      await user.paste(getAngleInput(), text);

      expect((await readSyncedPhases()).pre?.angleDeg).toBe(62.5);
    },
  );

  test("is null once cleared", async () => {
    const { user, readSyncedPhases } = await renderRebalancing({
      pre: { angleDeg: 60 },
    });

    await user.clear(getAngleInput());

    expect((await readSyncedPhases()).pre?.angleDeg).toBeNull();
  });

  test.each([
    ["181", "Enter a value from 0 to 180."],
    ["6o", "Enter a number, such as 12.5."],
  ])(
    "%p shows an error and keeps the stored value",
    async (text, expectedError) => {
      const { user, readSyncedPhases } = await renderRebalancing({
        pre: { angleDeg: 60 },
      });

      await user.paste(getAngleInput(), text);

      expect((await readSyncedPhases()).pre?.angleDeg).toBe(60);
      expect(screen.getByRole("alert")).toHaveTextContent(expectedError);
    },
  );

  test("is saved to its own phase when the tab changes during typing", async () => {
    const { user, readSyncedPhases } = await renderRebalancing();
    await user.type(getAngleInput(), "60", { skipBlur: true });

    await user.press(getTab("Post"));

    expect(await readSyncedPhases()).toMatchObject({
      pre: { angleDeg: 60 },
      post: null,
    });
  });

  test("is stored in Post with the joint of Pre", async () => {
    const { user, readSyncedPhases } = await renderRebalancing({
      pre: { angleDeg: 60, angleJoint: "Hip flexion, right" },
      initialTab: "post",
    });
    expect(getButton("Joint: Hip flexion, right")).toBeVisible();

    await user.paste(getAngleInput(), "75");

    expect((await readSyncedPhases()).post).toMatchObject({
      angleDeg: 75,
      angleJoint: "Hip flexion, right",
    });
  });
});

describe("an invalid angle", () => {
  async function typeInvalidAngle() {
    const app = await renderRebalancing();
    await app.user.type(getAngleInput(), "650", { skipBlur: true });
    return app;
  }

  test.each([
    ["Continue to Post", (user) => user.press(getButton("Continue to Post"))],
    ["the Post tab", (user) => user.press(getTab("Post"))],
    ["going back", (user) => user.goBack()],
  ])("can still be corrected after %s", async (_name, leaveField) => {
    const { user } = await typeInvalidAngle();

    await leaveField(user);
    await user.press(getButton("Keep editing"));

    expect(getAngleInput()).toHaveDisplayValue("650");
  });

  test("can be discarded to change tabs", async () => {
    const { user } = await typeInvalidAngle();

    await user.press(getTab("Post"));
    await user.press(getButton("Discard the value"));

    expect(getTab("Post")).toBeSelected();
  });

  test("can be discarded to go back", async () => {
    const { user } = await typeInvalidAngle();

    await user.goBack();
    await user.press(getButton("Discard the value"));

    expect(screen.getByRole("heading", { name: "Patients" })).toBeVisible();
  });
});

describe("the joint", () => {
  test("is composed from a suggestion and a side", async () => {
    const { user } = await renderRebalancing();
    await user.press(getButton("Choose a joint"));

    await user.press(getChip("Hip flexion"));
    await user.press(getChip("Right"));
    await user.press(getButton("Done"));

    expect(getButton("Joint: Hip flexion, right")).toBeVisible();
  });

  test("loses its side when the side is tapped again", async () => {
    const { user, readSyncedPhases } = await renderRebalancing({
      pre: { angleJoint: "Wrist, left" },
    });
    await user.press(getButton("Joint: Wrist, left"));

    await user.press(getChip("Left"));

    expect((await readSyncedPhases()).pre?.angleJoint).toBe("Wrist");
  });

  test("keeps free text when the sheet closes during typing", async () => {
    const { user, readSyncedPhases } = await renderRebalancing();
    await user.press(getButton("Choose a joint"));
    await user.type(screen.getByLabelText("Joint label"), "Jaw", {
      skipBlur: true,
    });

    await user.press(getButton("Close"));

    expect((await readSyncedPhases()).pre?.angleJoint).toBe("Jaw");
  });

  test("refuses a side that would exceed 60 characters", async () => {
    const angleJoint = "a".repeat(58);
    const { user, readSyncedPhases } = await renderRebalancing({
      pre: { angleJoint },
    });
    await user.press(getButton(/^Joint/));

    await user.press(getChip("Left"));

    expect(screen.getByRole("alert")).toHaveTextContent(
      "Use at most 60 characters.",
    );
    expect((await readSyncedPhases()).pre?.angleJoint).toBe(angleJoint);
  });

  test("can be reused from the last session, without its angle", async () => {
    const { user, readSyncedPhases } = await renderRebalancing({
      earlierSessions: [{ pre: { angleDeg: 55, angleJoint: "Hip flexion" } }],
    });
    expect(screen.getByText("On 5 Dec 2026: Pre 55°")).toBeVisible();

    await user.press(getButton("Same joint"));

    expect((await readSyncedPhases()).pre).toMatchObject({
      angleDeg: null,
      angleJoint: "Hip flexion",
    });
  });
});
