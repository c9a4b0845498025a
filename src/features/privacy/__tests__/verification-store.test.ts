import { createFakeClock } from "../../../../dev/fakes/fake-clock";
import { createVerificationStore } from "../store/verification-store";

function createBackgroundStore({ isVerified }) {
  const clock = createFakeClock();
  clock.setCurrentTime("2027-01-09T10:00:00Z");
  const { getState } = createVerificationStore(clock);
  if (isVerified) getState().markVerified();
  getState().applyLifecycleState("background");
  return { clock, getState };
}

test.each([
  [0, true],
  [59_999, true],
  [60_000, false],
  [-1, false],
])(
  "after %i ms in the background, isVerified is %s",
  (durationMs, expected) => {
    const { clock, getState } = createBackgroundStore({ isVerified: true });

    clock.advanceTime(durationMs);
    getState().applyLifecycleState("foreground");

    expect(getState().isVerified).toBe(expected);
  },
);

test("a short time in the background verifies nobody", () => {
  const { getState } = createBackgroundStore({ isVerified: false });

  getState().applyLifecycleState("foreground");

  expect(getState().isVerified).toBe(false);
});

test("a slow passcode entry that ends in the background stays valid", () => {
  const { clock, getState } = createBackgroundStore({ isVerified: false });
  clock.advanceTime(90_000);

  getState().markVerified();
  getState().applyLifecycleState("foreground");

  expect(getState().isVerified).toBe(true);
});
