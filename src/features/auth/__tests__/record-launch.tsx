import { render, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { View } from "react-native";

import { advanceTime } from "../../../../dev/testing/advance-time";
import { App } from "../../../app";

const READ_DELAY_MS = 10;
const STEP_COUNT = 30;

/** Gives each stage of the launch its own commit, which `act` would otherwise batch. */
function delayReads(keyValueStorage) {
  const { getMany } = keyValueStorage;
  jest.spyOn(keyValueStorage, "getMany").mockImplementation(async (keys) => {
    await new Promise((resolve) => setTimeout(resolve, READ_DELAY_MS));
    return getMany(keys);
  });
}

/** Restarts the app, and returns each text that was visible after any React commit. */
export async function recordRestartTexts(services) {
  const texts = new Set();
  function recordVisibleTexts() {
    for (const element of screen.queryAllByText(/./))
      texts.add(element.props.children);
  }

  screen.unmount();
  await advanceTime(0);
  delayReads(services.keyValueStorage);
  // `screen` can be queried only after a first render has returned.
  render(<View />);
  screen.rerender(
    <View>
      <Profiler id="app" onRender={recordVisibleTexts}>
        <App services={services} />
      </Profiler>
    </View>,
  );
  for (let step = 0; step < STEP_COUNT; step++) {
    await advanceTime(READ_DELAY_MS);
  }
  return [...texts];
}
