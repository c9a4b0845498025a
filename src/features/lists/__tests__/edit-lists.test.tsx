import { fireEvent, screen } from "@testing-library/react-native";

import { buildListItem } from "../../../../dev/fakes/row-factories";
import { applyExternalChange } from "../../../../dev/testing/advance-time";
import { getButton } from "../../../../dev/testing/queries";
import {
  buildBodyAreas,
  getListedNames,
  performAccessibilityAction,
  renderBodyAreas,
  submitName,
} from "./render-lists";

describe("adding", () => {
  test("puts the item at the end of the list", async () => {
    const { user } = await renderBodyAreas({
      listItems: buildBodyAreas("Lumbar"),
    });

    await user.press(getButton("Add body area"));
    await submitName(user, "Jaw");

    expect(getListedNames()).toEqual(["Lumbar", "Jaw"]);
  });

  test("refuses “lumbar ” beside “Lumbar” and keeps the typed text", async () => {
    const { user } = await renderBodyAreas({
      listItems: buildBodyAreas("Lumbar"),
    });

    await user.press(getButton("Add body area"));
    await submitName(user, "lumbar ");

    expect(
      screen.getByText("“Lumbar” is already in this list."),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("lumbar ");
  });

  test("creates one item for a double tap on Save", async () => {
    const { user } = await renderBodyAreas();
    await user.press(getButton("Add body area"));
    await user.paste(screen.getByLabelText("Name"), "Jaw");

    await user.pressTwice(getButton("Save"));

    expect(getListedNames()).toEqual(["Jaw"]);
  });

  test("restores an archived item of the same name", async () => {
    const jaw = buildListItem({ name: "Jaw", archived: true });
    const { user, account, waitUntilSynced } = await renderBodyAreas({
      listItems: [jaw],
    });

    await user.press(getButton("Add body area"));
    await submitName(user, "jaw");
    await waitUntilSynced();

    expect(account.getRows().listItems).toMatchObject([
      { id: jaw.id, name: "Jaw", archived: false },
    ]);
  });

  test("asks before closing discards a typed name", async () => {
    const { user } = await renderBodyAreas();
    await user.press(getButton("Add body area"));
    await user.paste(screen.getByLabelText("Name"), "Jaw");

    await user.press(getButton("Close"));
    await user.press(getButton("Keep editing"));

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Jaw");
  });
});

test("renaming keeps the item's index", async () => {
  const { user } = await renderBodyAreas({
    listItems: buildBodyAreas("Lumbar", "Hip"),
  });

  await user.press(getButton("Lumbar"));
  await submitName(user, "Low back");

  expect(getListedNames()).toEqual(["Low back", "Hip"]);
});

describe("reordering", () => {
  const [hip, knee, foot] = buildBodyAreas("Hip", "Knee", "Foot");
  const rows = { listItems: [hip, knee, foot] };

  test("by dragging changes only the dragged row", async () => {
    const { account, waitUntilSynced } = await renderBodyAreas(rows);

    await applyExternalChange(() =>
      fireEvent(getButton("Foot"), "dragEnd", {
        from: 2,
        to: 0,
        data: [foot, hip, knee],
      }),
    );
    await waitUntilSynced();

    const orders = account
      .getRows()
      .listItems.map(({ name, order }) => [name, order]);
    expect(Object.fromEntries(orders)).toEqual({
      Foot: 512,
      Hip: 1024,
      Knee: 2048,
    });
  });

  test("works from the item's sheet", async () => {
    const { user } = await renderBodyAreas(rows);

    await user.press(getButton("Hip"));
    await user.press(getButton("Move down"));
    await user.press(getButton("Close"));

    expect(getListedNames()).toEqual(["Knee", "Hip", "Foot"]);
  });

  test("cannot move the first item up", async () => {
    const { user } = await renderBodyAreas(rows);

    await user.press(getButton("Hip"));

    expect(getButton("Move up")).toBeDisabled();
  });

  test("works as an accessibility action", async () => {
    await renderBodyAreas(rows);

    await performAccessibilityAction("Foot", "moveUp");

    expect(getListedNames()).toEqual(["Hip", "Foot", "Knee"]);
  });
});

describe("the standard lists", () => {
  test("fill all three lists of a new account in one tap", async () => {
    const { user, account, waitUntilSynced } = await renderBodyAreas();

    await user.press(getButton("Load standard GPR lists"));
    await waitUntilSynced();

    expect(getListedNames().slice(0, 3)).toEqual([
      "Head and jaw",
      "Cervical",
      "Thoracic",
    ]);
    expect(account.getRows().listItems).toHaveLength(27);
  });

  test("leave the therapist's own list alone when loaded from an empty one", async () => {
    const { user } = await renderBodyAreas({
      listItems: buildBodyAreas("Jaw"),
    });

    await user.press(screen.getByRole("tab", { name: "Postures" }));
    await user.press(getButton("Load standard GPR lists"));
    await user.press(screen.getByRole("tab", { name: "Body areas" }));

    expect(getListedNames()).toEqual(["Jaw"]);
  });

  test("complete a list without repeating a name", async () => {
    const { user } = await renderBodyAreas({
      listItems: buildBodyAreas("lumbar"),
    });

    await user.press(getButton(/Load standard GPR lists/));

    expect(screen.getByText("26 standard items added.")).toBeOnTheScreen();
  });

  test("are removed again by Undo", async () => {
    const { user } = await renderBodyAreas({
      listItems: buildBodyAreas("Jaw"),
    });
    await user.press(getButton(/Load standard GPR lists/));

    await user.press(getButton("Undo"));

    expect(getListedNames()).toEqual(["Jaw"]);
  });
});
