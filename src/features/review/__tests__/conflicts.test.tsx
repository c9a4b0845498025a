import { screen, within } from "@testing-library/react-native";
import { Image } from "react-native";

import {
  buildConflict,
  buildImage,
  buildListItem,
  buildMedicalHistory,
  buildPatient,
} from "../../../../dev/fakes/row-factories";
import {
  openScreen,
  renderSignedInApp,
} from "../../../../dev/testing/render-app";

async function renderConflict() {
  const patient = buildPatient({
    notes: "Prefers mornings",
    history: buildMedicalHistory({ surgery: "None" }),
  });
  const conflict = buildConflict({
    recordId: patient.id,
    discardedValues: {
      notes: "Prefers evenings",
      "history.surgery": "Caesarean section",
    },
  });
  const app = await renderSignedInApp({
    rows: { patients: [patient], conflicts: [conflict] },
  });
  await openScreen("Review");
  return app;
}

test("both versions are shown as selectable text", async () => {
  await renderConflict();

  expect(screen.getByText("Prefers mornings")).toHaveProp("selectable", true);
  expect(screen.getByText("Prefers evenings")).toHaveProp("selectable", true);
});

test("every field needs a choice", async () => {
  const { user } = await renderConflict();

  await user.press(screen.getByRole("radio", { name: /Prefers mornings$/ }));

  expect(
    screen.getByRole("button", { name: "Keep these versions" }),
  ).toBeDisabled();
});

test("each field keeps its chosen version", async () => {
  const { user, account, waitUntilSynced } = await renderConflict();

  await user.press(screen.getByRole("radio", { name: /Prefers mornings$/ }));
  await user.press(screen.getByRole("radio", { name: /^Caesarean section/ }));
  await user.press(screen.getByRole("button", { name: "Keep these versions" }));
  await waitUntilSynced();

  expect(account.getRows()).toMatchObject({
    patients: [
      { notes: "Prefers mornings", history: { surgery: "Caesarean section" } },
    ],
    conflicts: [],
  });
  expect(screen.getByText("Nothing to review")).toBeOnTheScreen();
});

test("both versions of a free text can be kept", async () => {
  const { user, account, waitUntilSynced } = await renderConflict();

  for (const option of screen.getAllByRole("radio", {
    name: "Both versions",
  })) {
    await user.press(option);
  }
  await user.press(screen.getByRole("button", { name: "Keep these versions" }));
  await waitUntilSynced();

  expect(account.getRows()).toMatchObject({
    patients: [
      {
        notes: "Prefers mornings\nPrefers evenings",
        history: { surgery: "None\nCaesarean section" },
      },
    ],
    conflicts: [],
  });
});

test("a version that repeats a name in its list cannot be kept", async () => {
  const item = buildListItem({ name: "Low back" });
  const conflict = buildConflict({
    collection: "list-items",
    recordId: item.id,
    patientId: null,
    discardedValues: { name: "lumbar" },
  });
  const { user } = await renderSignedInApp({
    rows: {
      listItems: [item, buildListItem({ name: "Lumbar" })],
      conflicts: [conflict],
    },
  });
  await openScreen("Review");

  await user.press(screen.getByRole("radio", { name: /Other version/ }));

  expect(screen.getByRole("alert")).toHaveTextContent(
    "“Lumbar” is already in this list.",
  );
  expect(
    screen.getByRole("button", { name: "Keep this version" }),
  ).toBeDisabled();
});

describe("a profile photo that two devices changed", () => {
  const { id: patientId } = buildPatient();
  const currentPhoto = buildImage({ patientId });
  const otherPhoto = buildImage({ patientId });

  async function renderPhotoConflict() {
    const app = await renderSignedInApp({
      rows: {
        patients: [
          buildPatient({ id: patientId, photoKey: currentPhoto.storageKey }),
        ],
        images: [currentPhoto, otherPhoto],
        conflicts: [
          buildConflict({
            recordId: patientId,
            discardedValues: { photoKey: otherPhoto.storageKey },
          }),
        ],
      },
    });
    await openScreen("Review");
    await app.waitUntilSynced();
    return app;
  }

  test("shows each version as its photo", async () => {
    await renderPhotoConflict();

    const uris = screen
      .getAllByRole("radio")
      .map((option) => within(option).UNSAFE_getByType(Image).props.source.uri);

    expect(uris).toEqual([
      expect.stringContaining(currentPhoto.id),
      expect.stringContaining(otherPhoto.id),
    ]);
  });

  test("becomes the chosen photo", async () => {
    const { user, account, waitUntilSynced } = await renderPhotoConflict();

    await user.press(screen.getByRole("radio", { name: /Other version/ }));
    await user.press(screen.getByRole("button", { name: "Keep this version" }));
    await waitUntilSynced();

    expect(account.getRows().patients).toMatchObject([
      { photoKey: otherPhoto.storageKey },
    ]);
  });
});

test("the patient list marks the patient and leads to the review list", async () => {
  const patient = buildPatient();
  const { user } = await renderSignedInApp({
    rows: {
      patients: [patient],
      conflicts: [buildConflict({ recordId: patient.id })],
    },
  });
  expect(screen.getByText("1 change needs your review")).toBeOnTheScreen();
  expect(screen.getByText("Needs review")).toBeOnTheScreen();

  await user.press(screen.getByRole("button", { name: "Review" }));

  expect(screen.getByText("Discarded note")).toBeOnTheScreen();
});
