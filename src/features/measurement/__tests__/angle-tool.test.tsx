import { screen } from "@testing-library/react-native";

import { applyExternalChange } from "../../../../dev/testing/advance-time";
import { KNOWN_ANGLES } from "../../../../dev/testing/known-angles";
import {
  buildSessionImage,
  getRadio,
  pressButtons,
} from "../../images/__tests__/render-images";
import {
  buildMeasuredImage,
  dragHandle,
  dragToPixel,
  fireTouch,
  getHandle,
  getReading,
  renderMeasurement,
} from "./render-measurement";

describe.each(KNOWN_ANGLES)(
  "a $orientation image of $angleDeg°",
  ({ width, height, marks, angleDeg }) => {
    test.each([
      { windowWidth: 320, canvasHeight: 270 },
      { windowWidth: 390, canvasHeight: 460 },
      { windowWidth: 820, canvasHeight: 830 },
    ])("reads within 0.1° at $windowWidth points", async (options) => {
      await renderMeasurement(buildSessionImage({ width, height }), options);

      for (const [name, pixel] of Object.entries(marks)) {
        await dragToPixel(name, pixel, width);
      }

      const errorDeg = parseFloat(getReading().props.children) - angleDeg;
      expect(Number(Math.abs(errorDeg).toFixed(2))).toBeLessThanOrEqual(0.1);
    });
  },
);

test("a drag is stored in image pixels", async () => {
  const { account, waitUntilSynced } =
    await renderMeasurement(buildMeasuredImage());

  await dragHandle("Point C", { x: -100, y: 25 });
  await waitUntilSynced();

  expect(account.getRows().images[0]?.anglePoints).toEqual([
    { x: 900, y: 500 },
    { x: 500, y: 500 },
    { x: 500, y: 900 },
  ]);
});

test("the reading and the loupe follow a drag in progress", async () => {
  await renderMeasurement(buildMeasuredImage());

  await fireTouch("Point C", "Grant");
  await fireTouch("Point C", "Move", { x: -100 });

  expect(getReading()).toHaveTextContent("90.0°");
  expect(screen.getByRole("img", { name: /^Magnified/ })).toBeOnTheScreen();
});

test("an interrupted drag returns the point", async () => {
  await renderMeasurement(buildMeasuredImage());
  await fireTouch("Point C", "Grant");
  await fireTouch("Point C", "Move", { x: -100 });

  await fireTouch("Point C", "Terminate");

  expect(getReading()).toHaveTextContent("36.9°");
});

test("a second finger does not move the point", async () => {
  await renderMeasurement(buildMeasuredImage());
  await fireTouch("Point C", "Grant");

  await fireTouch("Point C", "Move", { x: -100, identifier: 2 });

  expect(getReading()).toHaveTextContent("36.9°");
});

test("a tap on a handle does not turn the initial points into a measurement", async () => {
  await renderMeasurement(buildSessionImage());

  await dragHandle("Point B", { x: 1, y: 1 });

  expect(getReading()).toHaveTextContent("–");
});

test("a point stops at the edge of the image", async () => {
  await renderMeasurement(buildMeasuredImage());

  await dragHandle("Point A", { x: 900, y: -900 });

  expect(getHandle("Point A")).toHaveAccessibleName(
    "Point A, 1,536 from the left, 0 from the top",
  );
});

test("the arrows move the selected point by the chosen step", async () => {
  const { user } = await renderMeasurement(buildMeasuredImage());
  await user.press(getRadio("Point to move", "B"));

  await pressButtons(user, "Move left", "Step size: 1 px", "Move down");

  expect(getHandle("Point B")).toHaveAccessibleName(
    "Point B, 499 from the left, 510 from the top",
  );
});

test("removing the angle can be undone", async () => {
  const { user } = await renderMeasurement(buildMeasuredImage());

  await pressButtons(user, "Remove angle");
  expect(getReading()).toHaveTextContent("–");

  await pressButtons(user, "Undo");
  expect(getReading()).toHaveTextContent("36.9°");
});

test("the plumb line is stored in image pixels, without an angle", async () => {
  const { user, account, waitUntilSynced } =
    await renderMeasurement(buildSessionImage());
  await user.press(screen.getByRole("tab", { name: "Plumb line" }));

  await dragHandle("Plumb line", { x: 8, y: -40 });
  await waitUntilSynced();

  expect(account.getRows().images).toMatchObject([
    { plumbLineX: 800, anglePoints: null },
  ]);
});

test("the screen says so when another device deletes the image", async () => {
  const image = buildMeasuredImage();
  const { account } = await renderMeasurement(image);

  await applyExternalChange(() => account.deleteRow("images", image.id));

  expect(screen.getByText("This image was deleted")).toBeOnTheScreen();
});
