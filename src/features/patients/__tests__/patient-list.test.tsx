import { screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import {
  buildCycle,
  buildListItem,
  buildPatient,
  buildSession,
} from "../../../../dev/fakes/row-factories";
import {
  advanceTime,
  applyExternalChange,
} from "../../../../dev/testing/advance-time";
import {
  renderSignedInApp,
  renderSignedOutApp,
} from "../../../../dev/testing/render-app";

function buildPractice() {
  const helene = buildPatient({
    firstName: "Hélène",
    lastName: "Lefèvre",
    birthDate: "1957-11-30",
  });
  const joao = buildPatient({ firstName: "João", lastName: "D’Ávila" });
  const luc = buildPatient({
    firstName: "Luc",
    lastName: "Vasseur",
    archived: true,
  });
  const cycle = buildCycle({ patientId: helene.id });
  return {
    patients: [helene, luc, joao],
    cycles: [cycle],
    sessions: [
      buildSession({
        patientId: helene.id,
        cycleId: cycle.id,
        date: "2026-12-18",
      }),
    ],
  };
}

/** FlashList recycles its rows, so after a search their order in the tree is arbitrary. */
function getListedNames() {
  return screen
    .queryAllByText(/^(Hélène|João|Luc) /)
    .map((element) => element.props.children);
}

test("patients are listed by last name, without the archived ones", async () => {
  await renderSignedInApp({ rows: buildPractice() });

  expect(getListedNames()).toEqual(["João D’Ávila", "Hélène Lefèvre"]);
});

test("a row shows the birth date and the last session", async () => {
  await renderSignedInApp({ rows: buildPractice() });

  expect(screen.getByRole("button", { name: /Hélène/ })).toHaveTextContent(
    /Born 30 Nov 1957.*Last session.*18 Dec 2026/,
  );
});

test("a search ignores accents and word order", async () => {
  const { user } = await renderSignedInApp({ rows: buildPractice() });

  await user.paste(screen.getByLabelText("Search by name"), "lefevre helene ");

  expect(getListedNames()).toEqual(["Hélène Lefèvre"]);
});

test("a search without a match does not show the first-run state", async () => {
  const { user } = await renderSignedInApp({ rows: buildPractice() });

  await user.paste(screen.getByLabelText("Search by name"), "Rossi");

  expect(screen.getByText("No patients match “Rossi”")).toBeOnTheScreen();
  expect(screen.queryByText("No patients yet")).not.toBeOnTheScreen();
});

test("a search that matches only an archived patient offers that filter", async () => {
  const { user } = await renderSignedInApp({ rows: buildPractice() });
  await user.paste(screen.getByLabelText("Search by name"), "vasseur");
  expect(screen.getByText("1 archived patient matches.")).toBeOnTheScreen();

  await user.press(screen.getByRole("button", { name: "Show archived" }));

  expect(getListedNames()).toEqual(["Luc Vasseur"]);
});

test.each([
  ["In treatment 1", "Hélène Lefèvre"],
  ["Archived 1", "Luc Vasseur"],
])("the filter %j lists %s", async (name, expectedName) => {
  const { user } = await renderSignedInApp({ rows: buildPractice() });

  await user.press(screen.getByRole("radio", { name }));

  expect(getListedNames()).toEqual([expectedName]);
});

test.each([
  ["All 0", true, "All your patients are archived"],
  ["In treatment 0", false, "Nobody is in treatment"],
  ["Archived 0", false, "No archived patients"],
])(
  "the empty filter %j explains itself",
  async (name, archived, expectedTitle) => {
    const { user } = await renderSignedInApp({
      rows: { patients: [buildPatient({ archived })] },
    });

    await user.press(screen.getByRole("radio", { name }));

    expect(
      screen.getByRole("heading", { name: expectedTitle }),
    ).toBeOnTheScreen();
  },
);

test("a cold start without a connection lists the stored patients", async () => {
  await renderSignedInApp({
    rows: buildPractice(),
    prepareDevice: (services) => services.networkStatus.setOnline(false),
  });

  expect(getListedNames()).toEqual(["João D’Ávila", "Hélène Lefèvre"]);
});

test("pulling the list fetches a patient that live updates missed", async () => {
  const { account } = await renderSignedInApp({
    rows: buildPractice(),
    prepareDevice: ({ apiTransport }) =>
      apiTransport.setFault({ type: "network-error", path: "/sync/live" }),
  });
  await applyExternalChange(() =>
    account.seedRows({ patients: [buildPatient()] }),
  );
  expect(screen.queryByText("Giulia Marchetti")).not.toBeOnTheScreen();

  await applyExternalChange(
    screen.UNSAFE_getByType(RefreshControl).props.onRefresh,
  );

  expect(screen.getByText("Giulia Marchetti")).toBeOnTheScreen();
});

describe("the first sync", () => {
  const PAGE_DELAY_MS = 100;

  async function startFirstSync(rows) {
    const { user, server } = await renderSignedOutApp();
    const account = server.createAccount();
    account.seedRows(rows);
    server.setFault({ type: "delay", delayMs: PAGE_DELAY_MS, path: "/sync" });
    await user.paste(screen.getByLabelText("Email"), account.email);
    await user.paste(screen.getByLabelText("Password"), account.password);
    await user.press(screen.getByRole("button", { name: "Sign in" }));
  }

  test("shows progress instead of the first-run state", async () => {
    await startFirstSync(buildPractice());

    expect(
      screen.getByRole("progressbar", { name: "Downloading your records" }),
    ).toBeOnTheScreen();
    expect(screen.queryByText("No patients yet")).not.toBeOnTheScreen();
  });

  test("counts the records once the first page has given their total", async () => {
    await startFirstSync({
      listItems: Array.from({ length: 1_001 }, () => buildListItem()),
    });

    await advanceTime(PAGE_DELAY_MS);

    expect(screen.getByText("1,000 of 1,001 records")).toBeOnTheScreen();
  });
});
