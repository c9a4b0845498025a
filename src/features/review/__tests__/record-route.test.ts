import type {
  Collection,
  FieldValues,
} from "../../../core/records/record-types";
import { getRecordRoute } from "../domain/record-route";
import { buildRefusedEdit } from "./review-factories";

test.each<[Collection, FieldValues, string]>([
  ["patients", { phone: "1" }, "PatientForm"],
  ["patients", { "history.trauma": "Fall" }, "MedicalHistory"],
  ["patients", {}, "PatientDetail"],
  ["cycles", { status: "closed" }, "CycleForm"],
  ["sessions", { notes: "Better" }, "SessionNotes"],
  [
    "sessions",
    { gprOverview: "Anterior", homeExercises: "Frog" },
    "GprOverview",
  ],
  ["sessions", { notes: "Better", date: "2027-01-09" }, "Session"],
  ["images", { view: "front" }, "ImageViewer"],
])("an edit of %s with %j opens %s", (collection, values, expected) => {
  expect(getRecordRoute(buildRefusedEdit({ collection, values }))?.name).toBe(
    expected,
  );
});

test("a rebalancing record opens on its phase", () => {
  const item = buildRefusedEdit({
    collection: "rebalancing-records",
    record: { id: "record", sessionId: "session", phase: "post" },
  });

  expect(getRecordRoute(item)).toEqual({
    name: "Rebalancing",
    params: { patientId: "patient", sessionId: "session", initialTab: "post" },
  });
});

test("a list item opens its list", () => {
  const item = buildRefusedEdit({
    collection: "list-items",
    record: { id: "record", kind: "posture" },
    patientId: null,
  });

  expect(getRecordRoute(item)).toEqual({
    name: "Lists",
    params: { kind: "posture" },
  });
});

test("a record deleted elsewhere has no route", () => {
  expect(getRecordRoute(buildRefusedEdit({ reason: "deleted" }))).toBeNull();
});
