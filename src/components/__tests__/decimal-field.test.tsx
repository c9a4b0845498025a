import { screen } from "@testing-library/react-native";

import {
  buildCycle,
  buildPatient,
  buildRebalancingRecord,
  buildSession,
} from "../../../dev/fakes/row-factories";
import { advanceTime } from "../../../dev/testing/advance-time";
import { renderComponent } from "../../../dev/testing/render-component";
import { DecimalField } from "../decimal-field";
import { useAutosaveDecimal } from "../use-autosave-decimal";

const patient = buildPatient();
const cycle = buildCycle({ patientId: patient.id });
const session = buildSession({ patientId: patient.id, cycleId: cycle.id });
const recordKey = {
  patientId: patient.id,
  sessionId: session.id,
  phase: "pre",
};

function AngleField() {
  const field = useAutosaveDecimal(
    { collection: "rebalancing-records", ...recordKey },
    {
      unit: "degrees",
      maximum: 180,
      getValue: (row) => row.angleDeg,
      buildChanges: (angleDeg) => ({ angleDeg }),
    },
  );
  return <DecimalField label="Angle" {...field} />;
}

async function renderAngleField(angleDeg) {
  const { user, account } = await renderComponent(<AngleField />, {
    rows: {
      patients: [patient],
      cycles: [cycle],
      sessions: [session],
      rebalancingRecords: [buildRebalancingRecord({ ...recordKey, angleDeg })],
    },
  });
  async function getSyncedAngle() {
    await advanceTime(0);
    return account.getRows().rebalancingRecords[0].angleDeg;
  }
  return { user, input: screen.getByLabelText("Angle"), getSyncedAngle };
}

test("a decimal comma is stored as a number", async () => {
  const { user, input, getSyncedAngle } = await renderAngleField(null);

  await user.type(input, "62,5");

  expect(await getSyncedAngle()).toBe(62.5);
});

test("clearing the field stores null", async () => {
  const { user, input, getSyncedAngle } = await renderAngleField(60);

  await user.clear(input);

  expect(await getSyncedAngle()).toBeNull();
});

test.each([
  ["181", "Enter a value from 0 to 180."],
  ["6o", "Enter a number, such as 12.5."],
])("the entry %j is explained under the field", async (text, expected) => {
  const { user, input } = await renderAngleField(null);

  await user.type(input, text);

  expect(screen.getByRole("alert")).toHaveTextContent(expected);
});

test("the stored value survives an entry that starts valid and ends invalid", async () => {
  const { user, input, getSyncedAngle } = await renderAngleField(60);

  await user.type(input, "{Backspace}{Backspace}181");

  expect(await getSyncedAngle()).toBe(60);
});
