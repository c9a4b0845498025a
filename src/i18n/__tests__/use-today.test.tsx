import { screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { renderComponent } from "../../../dev/testing/render-component";
import {
  advanceTime,
  applyExternalChange,
} from "../../../dev/testing/advance-time";
import { useToday } from "../use-today";

function Today() {
  return <Text testID="today">{useToday()}</Text>;
}

test("the date changes at midnight", async () => {
  await renderComponent(<Today />, { currentTime: "2027-01-09T23:59" });

  await advanceTime(60_000);

  expect(screen.getByTestId("today")).toHaveTextContent("2027-01-10");
});

test("the date changes when the app returns to the foreground on a later day", async () => {
  const { services } = await renderComponent(<Today />);
  await applyExternalChange(() => services.appLifecycle.setState("background"));
  services.clock.setCurrentTime("2027-01-12T08:00");

  await applyExternalChange(() => services.appLifecycle.setState("foreground"));

  expect(screen.getByTestId("today")).toHaveTextContent("2027-01-12");
});
