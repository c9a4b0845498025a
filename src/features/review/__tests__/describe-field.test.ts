import { buildScoliosis } from "../../../../dev/fakes/row-factories";
import type { Collection } from "../../../core/records/record-types";
import {
  describeValue,
  getFieldLabel,
  sortByField,
} from "../domain/describe-field";
import { buildDescriptionContext } from "./review-factories";

const context = buildDescriptionContext();

test.each<[Collection, string, unknown, string]>([
  ["patients", "birthDate", "1984-03-01", "1 Mar 1984"],
  ["patients", "birthDate", null, "(empty)"],
  ["patients", "sex", "F", "Female"],
  ["patients", "archived", false, "No"],
  [
    "patients",
    "history.surgery",
    "pain <left side> & hip",
    "pain <left side> & hip",
  ],
  [
    "patients",
    "photoConsent",
    { givenOn: "2026-11-21", withdrawnOn: null },
    "Given on 21 Nov 2026",
  ],
  [
    "patients",
    "photoConsent",
    { givenOn: "2026-11-21", withdrawnOn: "2027-01-05" },
    "Given on 21 Nov 2026\nWithdrawn on 5 Jan 2027",
  ],
  ["cycles", "startDate", "", "(empty)"],
  ["cycles", "status", "closed", "Closed"],
  ["cycles", "bodyAreaIds", ["lumbar", "hip"], "Lumbar\nHip"],
  ["cycles", "bodyAreaIds", ["unsynced"], "An item that hasn’t synced yet"],
  [
    "sessions",
    "retractionCells",
    ["cervical-head-protraction"],
    "Cervical: Forward head",
  ],
  ["sessions", "retractionCells", [], "(empty)"],
  [
    "sessions",
    "photoFamilyIds",
    ["open-hip-arms-adducted"],
    "Open hip angle, arms closed",
  ],
  [
    "sessions",
    "treatmentPostureIds",
    ["standing-wall-supported"],
    "Standing against the wall",
  ],
  [
    "sessions",
    "scoliosis",
    buildScoliosis({
      curveType: "thoracic",
      cobbDeg: 24.5,
      notes: "Night brace",
    }),
    "Thoracic curve\nCobb angle: 24.5°\nNight brace",
  ],
  ["rebalancing-records", "nrs", 0, "0 out of 10"],
  ["rebalancing-records", "angleDeg", 62.5, "62.5°"],
  ["rebalancing-records", "incorrectPostureIds", null, "(empty)"],
  ["rebalancing-records", "incorrectPostureIds", [], "No incorrect postures"],
  [
    "rebalancing-records",
    "incorrectPostureIds",
    [{ positionId: "seated", postureId: "knees" }],
    "Seated: Locked knees",
  ],
  ["images", "view", "back", "Back"],
  [
    "images",
    "anglePoints",
    [
      { x: 0, y: 0 },
      { x: 0, y: 100 },
      { x: 100, y: 100 },
    ],
    "90°",
  ],
  ["images", "plumbLineX", 767.6, "768 px from the left edge"],
  ["sessions", "futureField", { nested: 1 }, "Update Aplomb to see this."],
])("%s %s with %j reads %j", (collection, field, value, expected) => {
  expect(describeValue(collection, field, value, context)).toBe(expected);
});

test("a photo key is described by its image", () => {
  expect(describeValue("patients", "photoKey", "photo.jpg", context)).toEqual({
    patientId: "record",
    id: "photo",
  });
});

test("a list item's order is described by its rank", () => {
  const lumbarContext = buildDescriptionContext({ recordId: "lumbar" });

  expect(describeValue("list-items", "order", 3072, lumbarContext)).toBe(
    "Number 2 in the list",
  );
});

test.each([
  ["history.surgery", "Surgery"],
  ["futureField", "Other detail"],
])("the field %s is labelled %j", (field, expected) => {
  expect(getFieldLabel("patients", field, context)).toBe(expected);
});

test("fields sort as on their form", () => {
  const entries = [{ field: "notes" }, { field: "firstName" }];

  expect(sortByField("patients", entries)).toEqual([
    { field: "firstName" },
    { field: "notes" },
  ]);
});
