import { act } from "@testing-library/react-native";

/** Runs the timers that are due within `durationMs`, and renders the result. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Applies a change from outside the UI, such as to a fake, and renders the result. */
export async function applyExternalChange(
  applyChange: () => void,
): Promise<void> {
  await act(async () => {
    applyChange();
    await jest.advanceTimersByTimeAsync(0);
  });
  // Effects of that render can schedule timers of their own.
  await advanceTime(0);
}
