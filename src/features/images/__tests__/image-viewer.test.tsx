import { fireEvent, screen } from "@testing-library/react-native";

import { applyExternalChange } from "../../../../dev/testing/advance-time";
import { getButton } from "../../../../dev/testing/queries";
import { openScreen } from "../../../../dev/testing/render-app";
import {
  buildDatedImage,
  buildSessionImage,
  getRadio,
  patientId,
  pressButtons,
  renderSession,
  renderWithPatient,
} from "./render-images";

const frontImage = buildSessionImage({ view: "front" });
const backImage = buildSessionImage({ view: "back" });
const leftImage = buildSessionImage({ view: "left" });

async function openBackImage(images = [frontImage, backImage, leftImage]) {
  const app = await renderSession({ rows: { images } });
  await app.user.press(getButton("Image of 5 Jan 2027 · Back"));
  return app;
}

test("the viewer shows the date and the position within the session", async () => {
  await openBackImage([frontImage, backImage, buildDatedImage("2026-06-30")]);

  expect(screen.getByRole("heading", { name: "5 Jan 2027" })).toBeOnTheScreen();
  expect(screen.getByText("2 of 2")).toBeOnTheScreen();
});

test.each([
  ["Next image", "3 of 3"],
  ["Previous image", "1 of 3"],
])("%s moves to %s and stops there", async (name, expectedPosition) => {
  const { user } = await openBackImage();

  await user.press(getButton(name));

  expect(screen.getByText(expectedPosition)).toBeOnTheScreen();
  expect(getButton(name)).toBeDisabled();
});

test("opening one of 100 images downloads that image alone", async () => {
  const images = [
    ...Array.from({ length: 99 }, () =>
      buildSessionImage({ width: 8, height: 8 }),
    ),
    backImage,
  ];
  const { server } = await renderWithPatient({ rows: { images } });

  await openScreen("ImageViewer", { patientId, imageId: backImage.id });

  const paths = server.requests.map(({ path }) => path);
  expect(paths.filter((path) => path.startsWith("/images"))).toEqual([
    `/images/${backImage.id}`,
  ]);
});

test("Zoom in doubles the image's size", async () => {
  const { user } = await openBackImage([backImage]);
  const layout = { width: 384, height: 600 };

  await user.press(getButton("Zoom in"));
  const photo = screen.getByRole("img", { name: /^Image of/ });
  await applyExternalChange(() =>
    fireEvent(photo, "layout", { nativeEvent: { layout } }),
  );

  expect(photo).toHaveStyle({ width: 768, height: 1024 });
});

test("tags are saved with the image", async () => {
  const { user, account, waitUntilSynced } = await openBackImage([backImage]);
  await user.press(getButton("Tags"));

  await user.press(getRadio("View", "Right side"));
  await user.press(getRadio("Phase", "Post"));
  await waitUntilSynced();

  expect(account.getRows().images).toMatchObject([
    { view: "right", phase: "post" },
  ]);
});

test("None clears a tag", async () => {
  const { user, account, waitUntilSynced } = await openBackImage([backImage]);
  await user.press(getButton("Tags"));

  await user.press(getRadio("View", "None"));
  await waitUntilSynced();

  expect(account.getRows().images).toMatchObject([{ view: null }]);
});

describe("deleting", () => {
  test("a double tap on the confirmation deletes one image and shows the next", async () => {
    const { user, account, waitUntilSynced } = await openBackImage();
    await user.press(getButton("Delete image"));

    await user.pressTwice(getButton("Delete image"));
    await waitUntilSynced();

    expect(account.getDeletions()).toMatchObject([{ id: backImage.id }]);
    expect(screen.getByText("Left side")).toBeOnTheScreen();
  });

  test("Cancel keeps the image", async () => {
    const { user } = await openBackImage();

    await pressButtons(user, "Delete image", "Cancel");

    expect(screen.getByText("2 of 3")).toBeOnTheScreen();
  });

  test("the viewer closes with its last image", async () => {
    const { user } = await openBackImage([backImage]);

    await pressButtons(user, "Delete image", "Delete image");

    expect(screen.getByText(/^Photograph the posture/)).toBeOnTheScreen();
  });

  test("the confirmation closes when another device deletes the image first", async () => {
    const { user, account } = await openBackImage();
    await user.press(getButton("Delete image"));

    await applyExternalChange(() => account.deleteRow("images", backImage.id));

    expect(screen.queryByText("Delete this image?")).toBeNull();
  });

  test("the viewer says so when another device deletes its last image", async () => {
    const { account } = await openBackImage([backImage]);

    await applyExternalChange(() => account.deleteRow("images", backImage.id));

    expect(screen.getByText("This image was deleted")).toBeOnTheScreen();
  });
});
