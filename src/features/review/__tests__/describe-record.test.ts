import { describeRecord } from "../domain/describe-record";
import { buildDescriptionContext, buildRefusedEdit } from "./review-factories";

test("a rebalancing record names its patient, phase and session", () => {
  const item = buildRefusedEdit({
    collection: "rebalancing-records",
    record: { id: "record", phase: "post" },
  });

  expect(
    describeRecord(
      item,
      buildDescriptionContext({ sessionDate: "2027-01-09" }),
    ),
  ).toEqual({
    title: "Giulia Marchetti",
    subtitle: "Rebalancing, Post · Session of 9 Jan 2027",
  });
});

test("a cycle whose start date is lost has no date", () => {
  const item = buildRefusedEdit({
    collection: "cycles",
    record: { id: "record", startDate: "" },
  });

  expect(describeRecord(item, buildDescriptionContext()).subtitle).toBe(
    "Cycle",
  );
});

test("a list item names its list", () => {
  const item = buildRefusedEdit({
    collection: "list-items",
    record: { id: "record", kind: "bodyArea", name: "Lumbar" },
    patientId: null,
    patientName: null,
  });

  expect(describeRecord(item, buildDescriptionContext())).toEqual({
    title: "Settings",
    subtitle: "Body areas · Lumbar",
  });
});
