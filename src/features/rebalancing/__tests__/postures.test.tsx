import { screen } from "@testing-library/react-native";

import { getButton } from "../../../../dev/testing/queries";
import * as textModule from "../../../components/text";
import { buildEntry, buildPostureLists } from "./posture-lists";
import { getPosture, renderRebalancing } from "./render-rebalancing";

const HEAD = buildEntry("Forward head");
const PELVIS = buildEntry("Tilted pelvis");

function getNoneCheckbox() {
  return screen.getByRole("checkbox", { name: "No incorrect postures" });
}

describe("the checklist", () => {
  test("stores a posture with its position", async () => {
    const { user, readSyncedPhases } = await renderRebalancing();

    await user.press(getPosture("Forward head", "Seated"));

    expect((await readSyncedPhases()).pre?.incorrectPostureIds).toEqual([
      buildEntry("Forward head", "Seated"),
    ]);
  });

  test.each(["pre", "post"] as const)(
    "a tick in %s renders its row and the totals only",
    async (phase) => {
      const { user, waitUntilSynced } = await renderRebalancing({
        earlierSessions: [{ pre: { nrs: 7, angleDeg: 50 } }],
        pre: { nrs: 5, angleDeg: 60 },
        post: { nrs: 2 },
        initialTab: phase,
      });
      await waitUntilSynced();
      const checkbox = getPosture("Forward head");
      // Every component of the card renders a Text, so this sees each one that renders again.
      const textSpy = jest.spyOn(textModule, "Text");

      await user.press(checkbox);
      await waitUntilSynced();

      const renderedTexts = textSpy.mock.calls.map(([props]) => props.children);
      textSpy.mockRestore();
      expect(new Set(renderedTexts)).toEqual(
        new Set([
          "Forward head",
          "1",
          "Incorrect postures",
          "1 marked",
          "No incorrect postures",
        ]),
      );
      expect(
        renderedTexts.filter((text) => text === "Forward head"),
      ).toHaveLength(1);
    },
  );

  test("collapses a position", async () => {
    const { user } = await renderRebalancing();

    await user.press(getButton("Standing"));

    expect(screen.queryByRole("checkbox", { name: /Standing/ })).toBeNull();
  });

  test("offers the standard lists while it is empty", async () => {
    const { user } = await renderRebalancing({ listItems: [] });

    await user.press(getButton("Load standard GPR lists"));

    expect(getPosture("Forward head", "Seated, arms open")).toBeVisible();
  });
});

describe("No incorrect postures", () => {
  test("is ticked when the last posture is unticked", async () => {
    const { user } = await renderRebalancing({
      pre: { incorrectPostureIds: [HEAD] },
    });

    await user.press(getPosture("Forward head"));

    expect(getNoneCheckbox()).toBeChecked();
  });

  test("records a score of 0", async () => {
    const { user, readSyncedPhases } = await renderRebalancing();

    await user.press(getNoneCheckbox());

    expect((await readSyncedPhases()).pre?.incorrectPostureIds).toEqual([]);
  });

  test("clears the test when unticked", async () => {
    const { user, readSyncedPhases } = await renderRebalancing({
      pre: { incorrectPostureIds: [] },
    });

    await user.press(getNoneCheckbox());

    expect((await readSyncedPhases()).pre?.incorrectPostureIds).toBeNull();
  });

  test("offers Undo for the marks that it removes", async () => {
    const { user } = await renderRebalancing({
      pre: { incorrectPostureIds: [HEAD] },
    });
    await user.press(getNoneCheckbox());
    expect(getPosture("Forward head")).not.toBeChecked();

    await user.press(getButton("Undo"));

    expect(getPosture("Forward head")).toBeChecked();
  });
});

describe("an archived item", () => {
  const options = {
    listItems: buildPostureLists(["Forward head"]),
    pre: { incorrectPostureIds: [HEAD] },
  };

  test("stays only under the position that uses it", async () => {
    await renderRebalancing(options);

    expect(
      screen.getByRole("checkbox", { name: /Forward head/ }),
    ).toHaveAccessibleName("Forward head · Standing · Archived");
  });

  test("stays listed after it is unticked", async () => {
    const { user } = await renderRebalancing(options);

    await user.press(getPosture("Forward head"));

    expect(getPosture("Forward head")).not.toBeChecked();
  });

  test("is offered in Post when Pre uses it", async () => {
    await renderRebalancing({ ...options, initialTab: "post" });

    expect(getPosture("Forward head")).toHaveTextContent(/Marked in Pre/);
  });

  test("that is a position lists only its marked postures", async () => {
    await renderRebalancing({
      ...options,
      listItems: buildPostureLists(["Standing"]),
    });

    expect(
      screen.getByRole("checkbox", { name: /Standing/ }),
    ).toHaveTextContent("Forward head");
  });
});

describe("copying", () => {
  const pre = { incorrectPostureIds: [HEAD, PELVIS], nrs: 6, angleDeg: 60 };
  const copiedValues = {
    incorrectPostureIds: [HEAD, PELVIS],
    nrs: null,
    angleDeg: null,
  };

  test("Same as last copies the last Pre's postures and no measurement", async () => {
    const { user, readSyncedPhases } = await renderRebalancing({
      earlierSessions: [{ pre, post: { incorrectPostureIds: [HEAD] } }, {}],
    });

    await user.press(getButton("Same as last"));

    expect((await readSyncedPhases()).pre).toMatchObject(copiedValues);
  });

  test("Same as last skips a session that tested only Post", async () => {
    const { user, readSyncedPhases } = await renderRebalancing({
      earlierSessions: [{ pre }, { post: { incorrectPostureIds: [HEAD] } }],
    });

    await user.press(getButton("Same as last"));

    expect((await readSyncedPhases()).pre).toMatchObject(copiedValues);
  });

  test("Same as last leaves archived postures out", async () => {
    const { user, readSyncedPhases } = await renderRebalancing({
      earlierSessions: [{ pre }],
      listItems: buildPostureLists(["Forward head"]),
    });

    await user.press(getButton("Same as last"));

    expect((await readSyncedPhases()).pre?.incorrectPostureIds).toEqual([
      PELVIS,
    ]);
  });

  test("Same as Pre copies the postures and no measurement", async () => {
    const { user, readSyncedPhases } = await renderRebalancing({
      pre,
      initialTab: "post",
    });

    await user.press(getButton("Same as Pre"));

    expect((await readSyncedPhases()).post).toMatchObject(copiedValues);
  });

  test("is not offered in a first session", async () => {
    await renderRebalancing();

    expect(screen.queryByText("Same as last")).toBeNull();
  });
});
