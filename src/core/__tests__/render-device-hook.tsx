import { act, renderHook } from "@testing-library/react-native";

import { RuntimeContext } from "../runtime-context";
import { advanceTime } from "./test-practice";

export function renderDeviceHook(device, useHook, initialProps?) {
  const wrapper = ({ children }) => (
    <RuntimeContext value={device.runtime}>{children}</RuntimeContext>
  );
  return renderHook(useHook, { wrapper, initialProps });
}

/** Runs `action`, then the work that is due within `durationMs`, and renders the result. */
export async function applyAction(action, durationMs = 0) {
  await act(async () => {
    action();
    await advanceTime(durationMs);
  });
}
