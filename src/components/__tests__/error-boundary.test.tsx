import { screen } from "@testing-library/react-native";

import { renderComponent } from "../../../dev/testing/render-component";
import { ErrorBoundary } from "../error-boundary";
import { Text } from "../text";

test("Retry renders the children again after a failed render", async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {});
  const Child = jest.fn(() => {
    throw new Error("render failed");
  });
  const { user } = await renderComponent(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  Child.mockImplementation(() => <Text>Recovered</Text>);

  await user.press(screen.getByRole("button", { name: "Retry" }));

  expect(screen.getByText("Recovered")).toBeOnTheScreen();
});
