import type { RecordSet } from "../../src/core/records/record-set";
import { ACCOUNT_SCOPE, type Row } from "../../src/core/records/record-types";
import type { UserRuntime } from "../../src/core/user-runtime";
import type { EditOracle } from "./edit-oracle";
import type { EditableField } from "./record-targets";
import type { SimulatedAccount } from "./simulated-accounts";
import type { SimulatedDevice } from "./simulated-device";

export interface OpenForm extends EditableField {
  readonly loadedValues: Row;
}

export interface Simulation {
  readonly account: SimulatedAccount;
  readonly devices: readonly SimulatedDevice[];
  readonly oracle: EditOracle;
  readonly openForms: Map<SimulatedDevice, OpenForm | undefined>;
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

export async function openPatient({
  device,
  choice,
}: StepContext): Promise<{ app: UserRuntime; view: RecordSet }> {
  const { records } = await device.openApp();
  const patientIds = records.indexStore.getState().map(({ id }) => id);
  const scope = pickItem(patientIds.sort(), choice) ?? ACCOUNT_SCOPE;
  void records.loadScopes([scope]);
  await device.runUntil(() => records.getCachedRows(scope) !== undefined);
  const app = await device.openApp();
  return { app, view: app.records.getView(scope) };
}
