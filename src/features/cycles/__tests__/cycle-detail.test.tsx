import { fireEvent, screen } from "@testing-library/react-native";

import {
  buildCycle,
  buildImage,
  buildPatient,
  buildRebalancingRecord,
  buildSession,
} from "../../../../dev/fakes/row-factories";
import { applyExternalChange } from "../../../../dev/testing/advance-time";
import { getButton } from "../../../../dev/testing/queries";
import {
  openScreen,
  renderSignedInApp,
} from "../../../../dev/testing/render-app";
import type { SignedInOptions } from "../../../../dev/testing/signed-in-environment";

const patient = buildPatient();
const cycle = buildCycle({
  patientId: patient.id,
  startDate: "2026-11-21",
  historyText: "Pain on bending",
});
const cycleIds = { patientId: patient.id, cycleId: cycle.id };

async function openCycle(rows: SignedInOptions["rows"] = {}) {
  const app = await renderSignedInApp({
    rows: { patients: [patient], cycles: [cycle], ...rows },
  });
  await openScreen("CycleDetail", cycleIds);
  return app;
}

test("the summary shows the start date and the history", async () => {
  await openCycle();

  expect(
    screen.getByText("Since 21 Nov 2026 · Pain on bending"),
  ).toBeOnTheScreen();
});

test("sessions across a year's end are numbered and listed newest first", async () => {
  const dates = [
    "2027-01-02",
    "2026-11-21",
    "2026-12-19",
    "2027-01-09",
    "2026-12-05",
    "2026-11-28",
    "2026-12-12",
  ];
  await openCycle({
    sessions: dates.map((date) => buildSession({ ...cycleIds, date })),
  });

  const texts = screen
    .getAllByText(/^(\d|Today|\d+ (Nov|Dec|Jan)( 2026)?)$/)
    .map((element) => element.props.children);

  expect(texts.join(", ")).toBe(
    "7, Today, 6, 2 Jan, 5, 19 Dec 2026, 4, 12 Dec 2026, 3, 5 Dec 2026, 2, 28 Nov 2026, 1, 21 Nov 2026",
  );
});

test.each([
  [5, 2, /Pain 5 to 2 · 1 image.*60\.0%$/],
  [0, 2, /Pain 0 to 2 · 1 image$/],
  [5, null, /Pain 5 before · 1 image$/],
  [null, 0, /Pain 0 after · 1 image$/],
])(
  "a session with pain %j, then %j, reads %s",
  async (preNrs, postNrs, expectedText) => {
    const session = buildSession(cycleIds);
    const sessionIds = { patientId: patient.id, sessionId: session.id };

    await openCycle({
      sessions: [session],
      images: [buildImage(sessionIds)],
      rebalancingRecords: [
        buildRebalancingRecord({ ...sessionIds, phase: "pre", nrs: preNrs }),
        buildRebalancingRecord({ ...sessionIds, phase: "post", nrs: postNrs }),
      ],
    });

    expect(getButton(/1 image/)).toHaveTextContent(expectedText);
  },
);

test("a cycle of 300 sessions mounts only the rows near the viewport", async () => {
  await openCycle({
    sessions: Array.from({ length: 300 }, () => buildSession(cycleIds)),
  });

  expect(screen.getByLabelText("Session 300")).toBeOnTheScreen();
  expect(screen.getAllByText("Pain not recorded").length).toBeLessThan(30);
});

describe("the image grid", () => {
  const sessions = ["2026-11-21", "2027-01-09"].map((date) =>
    buildSession({ ...cycleIds, date }),
  );

  function buildImages({ patientId, id }, imageCount: number) {
    return Array.from({ length: imageCount }, () =>
      buildImage({ patientId, sessionId: id }),
    );
  }

  /** The last of the 100 tiles is the only image of 21 November. */
  function openCycleWithImages() {
    const images = [
      ...buildImages(sessions[0], 1),
      ...buildImages(sessions[1], 99),
    ];
    return openCycle({ sessions, images });
  }

  test("mounts only the images near the viewport", async () => {
    await openCycleWithImages();

    expect(screen.queryByLabelText(/^Image of 21 Nov 2026/)).toBeNull();
  });

  test("scrolls to the oldest image", async () => {
    await openCycleWithImages();

    await applyExternalChange(() =>
      fireEvent.scroll(screen.getByText("Images"), {
        nativeEvent: { contentOffset: { x: 0, y: 1_500 } },
      }),
    );

    expect(screen.getByLabelText(/^Image of 21 Nov 2026/)).toBeOnTheScreen();
  });
});

test("a new session is listed after going back", async () => {
  const { user } = await openCycle();

  await user.press(getButton("Add session"));
  await user.goBack();

  expect(getButton(/Today/)).toBeOnTheScreen();
});

test("a cycle deleted on another device gives way to an explanation", async () => {
  const { account, waitUntilSynced } = await openCycle();

  await applyExternalChange(() => account.deleteRow("cycles", cycle.id));
  await waitUntilSynced();

  expect(screen.getByText("This cycle was deleted")).toBeOnTheScreen();
});
