import { buildSession } from "../../../../dev/fakes/row-factories";
import { buildPatientEntry } from "../../patients/__tests__/index-entry-factory";
import { buildActivity } from "../domain/activity";

const TODAY = "2027-01-09";

function buildSummary(date: string, { hasPre = true, hasPost = true } = {}) {
  const { id, cycleId } = buildSession();
  return { id, cycleId, date, hasPre, hasPost };
}

function buildPatientActivity(
  overrides: Parameters<typeof buildPatientEntry>[0],
) {
  return buildActivity([buildPatientEntry(overrides)], TODAY);
}

test("both of a patient's sessions today are listed, newest first", () => {
  const morning = buildSummary(TODAY);
  const evening = buildSummary(TODAY);

  const { today } = buildPatientActivity({
    latestSession: evening,
    earlierSessions: [morning],
  });

  expect(today).toMatchObject([{ session: evening }, { session: morning }]);
});

test("the weekly total covers today and the six days before", () => {
  const { totals } = buildPatientActivity({
    latestSession: buildSummary(TODAY),
    earlierSessions: [buildSummary("2027-01-03"), buildSummary("2027-01-02")],
  });

  expect(totals.week).toBe(2);
});

describe("Pre without Post", () => {
  test("a session today does not hide yesterday's", () => {
    const yesterday = buildSummary("2027-01-08", { hasPost: false });

    const { missingPost } = buildPatientActivity({
      latestSession: buildSummary(TODAY),
      earlierSessions: [yesterday],
    });

    expect(missingPost).toMatchObject([{ session: yesterday }]);
  });

  test.each([
    ["2027-01-02", 1],
    ["2027-01-01", 0],
    ["2027-01-10", 0],
  ])("a session on %s gives %i rows", (date, expectedCount) => {
    const { missingPost } = buildPatientActivity({
      latestSession: buildSummary(date, { hasPost: false }),
    });

    expect(missingPost).toHaveLength(expectedCount);
  });

  test("a session without tests is not listed", () => {
    const { missingPost } = buildPatientActivity({
      latestSession: buildSummary(TODAY, { hasPre: false, hasPost: false }),
    });

    expect(missingPost).toEqual([]);
  });
});

describe("not seen for over three weeks", () => {
  const openCycleStartDate = "2026-11-01";

  test.each([
    ["2026-12-19", 0],
    ["2026-12-18", 1],
  ])("a last session on %s gives %i rows", (date, expectedCount) => {
    const { notSeen } = buildPatientActivity({
      openCycleStartDate,
      latestSession: buildSummary(date),
    });

    expect(notSeen).toHaveLength(expectedCount);
  });

  test("an open cycle without a session counts from its start", () => {
    expect(buildPatientActivity({ openCycleStartDate }).notSeen).toMatchObject([
      { lastEvent: "cycleStart", lastSeenOn: "2026-11-01" },
    ]);
  });

  test.each([
    ["has no open cycle", {}],
    ["is archived", { openCycleStartDate, archived: true }],
    ["has just returned for a new cycle", { openCycleStartDate: TODAY }],
  ])("a patient who %s is not listed", (_description, overrides) => {
    const { notSeen } = buildPatientActivity({
      latestSession: buildSummary("2026-11-02"),
      ...overrides,
    });

    expect(notSeen).toEqual([]);
  });
});
