import type { EditOracle } from "./edit-oracle";
import type { SimulatedAccount } from "./simulated-accounts";
import type { SimulatedDevice } from "./simulated-device";

export interface Simulation {
  readonly account: SimulatedAccount;
  readonly devices: readonly SimulatedDevice[];
  readonly oracle: EditOracle;
}

export interface StepContext extends Simulation {
  readonly device: SimulatedDevice;
  /** A random number that selects among the step's options. */
  readonly choice: number;
}

export type StepAction = (context: StepContext) => Promise<void> | void;

export function pickItem<Item>(
  items: readonly Item[],
  choice: number,
): Item | undefined {
  return items[choice % items.length];
}
