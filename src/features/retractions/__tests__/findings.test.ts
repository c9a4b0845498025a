import { createI18n } from "../../../i18n/create-i18n";
import { retractions } from "../../../i18n/locales/en/retractions";
import { describeFindings, getFindings } from "../domain/findings";

const t = createI18n("en").getFixedT("en", "retractions");

test("findings read 'table: cell', in table order", () => {
  const cellIds = [
    "shoulder-elevation-left",
    "cervical-head-protraction",
    "six-areas-thoracic-hypokyphosis",
  ];

  expect(describeFindings(cellIds, t)).toEqual([
    "6 areas: Flat back",
    "Cervical: Forward head",
    "Shoulder: Left shoulder raised",
  ]);
});

test("an unknown cell id is skipped", () => {
  expect(describeFindings(["jaw-deviation-left"], t)).toEqual([]);
});

test("every labelled cell appears once in the tables", () => {
  const cellIds = Object.keys(retractions.cells);

  expect(getFindings(cellIds).map(({ id }) => id)).toEqual(cellIds);
});
