import { screen } from "@testing-library/react-native";

import { getButton } from "../../../../dev/testing/queries";
import { openScreen } from "../../../../dev/testing/render-app";
import {
  buildDatedImage,
  getRadio,
  patientId,
  pressButtons,
  renderWithPatient,
} from "../../images/__tests__/render-images";

const IMAGES = [
  buildDatedImage("2026-02-02", { view: "front" }),
  buildDatedImage("2026-03-03", { view: "left", plumbLineX: 700 }),
  buildDatedImage("2026-04-04", { view: "left" }),
  buildDatedImage("2026-05-05", { view: "left" }),
];

async function openGallery() {
  const app = await renderWithPatient({ rows: { images: IMAGES } });
  await openScreen("PatientImages", { patientId });
  return app;
}

test("the default is the first and the latest photo of one view", async () => {
  const { user } = await openGallery();

  await pressButtons(user, "Before and after");

  expect(getButton("Before · 3 Mar 2026 · Left side")).toBeOnTheScreen();
  expect(getButton("After · 5 May 2026 · Left side")).toBeOnTheScreen();
});

test("a photo of another view can be chosen", async () => {
  const { user } = await openGallery();
  await pressButtons(user, "Before and after");

  await user.press(getRadio("Before photo", /2 Feb 2026/));

  expect(getButton("Before · 2 Feb 2026 · Front")).toBeOnTheScreen();
});

test("Compare in the viewer keeps the viewed photo", async () => {
  const { user } = await openGallery();

  await pressButtons(user, "Image of 4 Apr 2026 · Left side", "Compare");

  expect(getButton("After · 4 Apr 2026 · Left side")).toBeOnTheScreen();
});

test("a photo opens at its plumb line", async () => {
  const { user } = await openGallery();

  await pressButtons(
    user,
    "Before and after",
    "Before · 3 Mar 2026 · Left side",
  );

  expect(getButton(/^Plumb line, 700 from the left/)).toBeOnTheScreen();
});

test("with one image the screen asks for another", async () => {
  await renderWithPatient({ rows: { images: IMAGES.slice(0, 1) } });

  await openScreen("BeforeAfter", { patientId });

  expect(screen.getByText("Two images are needed")).toBeOnTheScreen();
});
