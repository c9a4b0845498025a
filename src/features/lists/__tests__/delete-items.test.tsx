import { fireEvent, screen } from "@testing-library/react-native";

import {
  buildCycle,
  buildListItem,
  buildPatient,
} from "../../../../dev/fakes/row-factories";
import { applyExternalChange } from "../../../../dev/testing/advance-time";
import { getButton } from "../../../../dev/testing/queries";
import { openScreen } from "../../../../dev/testing/render-app";
import {
  buildBodyAreas,
  getListedNames,
  performAccessibilityAction,
  renderBodyAreas,
} from "./render-lists";

const [hip, knee] = buildBodyAreas("Hip", "Knee");
const patient = buildPatient();
const hipCycle = buildCycle({ patientId: patient.id, bodyAreaIds: [hip.id] });

test("a swipe reveals the button that deletes the item", async () => {
  const { user } = await renderBodyAreas({ listItems: [hip, knee] });

  await applyExternalChange(() =>
    fireEvent(getButton("Hip"), "swipeableOpenStartDrag"),
  );
  await user.press(getButton("Delete Hip"));

  expect(getListedNames()).toEqual(["Knee"]);
});

test("a swiped row does not open its sheet", async () => {
  const { user } = await renderBodyAreas({ listItems: [hip] });

  await applyExternalChange(() =>
    fireEvent(getButton("Hip"), "swipeableOpenStartDrag"),
  );
  await user.press(getButton("Hip"));

  expect(screen.queryByLabelText("Name")).toBeNull();
});

test("deleting an unused item from its sheet marks it deleted", async () => {
  const { user, account, waitUntilSynced } = await renderBodyAreas({
    listItems: [hip],
  });

  await user.press(getButton("Hip"));
  await user.press(getButton("Delete"));
  await waitUntilSynced();

  expect(account.getRows().listItems).toMatchObject([
    { archived: false, deleted: true },
  ]);
});

test("deleting an item that a cycle uses archives it", async () => {
  const { account, waitUntilSynced } = await renderBodyAreas({
    listItems: [hip],
    patients: [patient],
    cycles: [hipCycle],
  });

  await performAccessibilityAction("Hip", "delete");
  await waitUntilSynced();

  expect(
    screen.getByText("“Hip” archived. It stays in past cycles."),
  ).toBeOnTheScreen();
  expect(account.getRows().listItems).toMatchObject([
    { archived: true, deleted: false },
  ]);
});

test("an item is archived when the records cannot be read", async () => {
  const { services } = await renderBodyAreas({
    listItems: [hip],
    patients: [patient],
  });
  services.keyValueStorage.setReadsFailing(true);

  await performAccessibilityAction("Hip", "delete");

  expect(
    screen.getByText("“Hip” archived. It stays in past cycles."),
  ).toBeOnTheScreen();
});

test("Undo returns the item to its index", async () => {
  const { user } = await renderBodyAreas({ listItems: [hip, knee] });
  await performAccessibilityAction("Hip", "delete");

  await user.press(getButton("Undo"));

  expect(getListedNames()).toEqual(["Hip", "Knee"]);
});

test("Undo is still offered after going back", async () => {
  const { user } = await renderBodyAreas({ listItems: [hip] });
  await performAccessibilityAction("Hip", "delete");

  await user.goBack();

  expect(getButton("Undo")).toBeOnTheScreen();
});

test("Undo does not follow the user to a new screen", async () => {
  await renderBodyAreas({ listItems: [hip] });
  await performAccessibilityAction("Hip", "delete");

  await openScreen("Profile");

  expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
});

test("Undo adds no duplicate of a name that another device added meanwhile", async () => {
  const { user, account, waitUntilSynced } = await renderBodyAreas({
    listItems: [hip],
  });
  await performAccessibilityAction("Hip", "delete");
  await applyExternalChange(() =>
    account.seedRows({ listItems: [buildListItem({ name: "HIP" })] }),
  );
  await waitUntilSynced();

  await user.press(getButton("Undo"));

  expect(getListedNames()).toEqual(["HIP"]);
});

test("an archived item can be restored while its list is empty", async () => {
  const { user } = await renderBodyAreas({
    listItems: [{ ...hip, archived: true }],
  });

  await user.press(getButton(/Archived/));
  await user.press(getButton("Restore Hip"));
  await user.press(getButton("Back to the list"));

  expect(getListedNames()).toEqual(["Hip"]);
});

test("an archived item stays archived when its name is in the list", async () => {
  const { user } = await renderBodyAreas({
    listItems: [{ ...hip, archived: true }, buildListItem({ name: "hip" })],
  });

  await user.press(getButton(/Archived/));
  await user.press(getButton("Restore Hip"));

  expect(
    screen.getByText(
      "“hip” is already in this list. Rename it to restore the other one.",
    ),
  ).toBeOnTheScreen();
  expect(getButton("Restore Hip")).toBeOnTheScreen();
});
