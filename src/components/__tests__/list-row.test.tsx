import { screen } from "@testing-library/react-native";

import { renderComponent } from "../../../dev/testing/render-component";
import { ListRow } from "../list-row";

test("a pending row names its progress without the busy state", async () => {
  const { user } = await renderComponent(
    <ListRow title="Sign out" onPress={() => new Promise(() => {})} />,
  );

  await user.press(screen.getByRole("button", { name: "Sign out" }));

  expect(screen.getByRole("button", { name: "Loading" })).not.toBeBusy();
});
