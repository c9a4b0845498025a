import { buildScoliosis } from "../../../../dev/fakes/row-factories";
import {
  applyAction,
  renderDeviceHook,
} from "../../__tests__/render-device-hook";
import { setUpDevice } from "../../__tests__/test-practice";
import { useSaveState } from "../record-hooks";
import { useAutosaveField, useAutosaveText } from "../use-autosave-field";

const DEBOUNCE_MS = 600;

async function renderField(useField) {
  const setup = await setUpDevice();
  const hook = renderDeviceHook(setup.device, (props) => ({
    ...useField({ ...setup, ...props }),
    saveStatus: useSaveState().status,
  }));
  const typeText = (text, pauseMs = 0) =>
    applyAction(() => hook.result.current.onChangeText(text), pauseMs);
  return { ...setup, ...hook, typeText };
}

function useNotes({ sessionTarget }) {
  return useAutosaveText(sessionTarget, "notes");
}

function useSurgery({ patientTarget }) {
  return useAutosaveText(patientTarget, "history.surgery");
}

function useAngle({ preTarget, phase = "pre" }) {
  return useAutosaveField(
    { ...preTarget, phase },
    {
      formatText: (record) => String(record.angleDeg ?? ""),
      parseText: (text) =>
        Number(text) > 180
          ? { error: "range" }
          : { changes: { angleDeg: text ? Number(text) : null } },
    },
  );
}

function useScoliosisNotes({ sessionTarget }) {
  return useAutosaveField(sessionTarget, {
    formatText: (session) => session.scoliosis?.notes ?? "",
    parseText: (notes, session) => ({
      changes: { scoliosis: buildScoliosis({ ...session.scoliosis, notes }) },
    }),
  });
}

test("saves once after a pause in typing", async () => {
  const { device, typeText } = await renderField(useNotes);
  device.goOffline();

  await typeText("Pa", DEBOUNCE_MS - 1);
  await typeText("Pain", DEBOUNCE_MS);

  expect(device.getQueue().writes).toMatchObject([{ row: { notes: "Pain" } }]);
});

test("reports saving until the typed text is durable", async () => {
  const { result, typeText } = await renderField(useNotes);

  await typeText("Pain");
  expect(result.current.saveStatus).toBe("saving");

  await applyAction(result.current.onBlur);
  expect(result.current.saveStatus).toBe("saved");
});

test.each([
  ["blur", ({ result }) => result.current.onBlur()],
  [
    "going to the background",
    ({ device }) => device.services.appLifecycle.setState("background"),
  ],
])("saves at once on %s", async (_, triggerSave) => {
  const field = await renderField(useNotes);
  await field.typeText("Pain");

  await applyAction(() => triggerSave(field));

  expect(field.account.getRows().sessions).toMatchObject([{ notes: "Pain" }]);
});

test("keeps a note when the user goes back at once and the app is killed", async () => {
  const { device, typeText, unmount } = await renderField(useNotes);
  device.goOffline();
  await typeText("Pain");

  unmount();
  await device.waitUntilIdle();
  device.services.keyValueStorage.stopAfterWrites(0);
  await device.restart();

  expect((await device.readRecords()).sessions).toMatchObject([
    { notes: "Pain" },
  ]);
});

test("readPatientRecords includes the text being typed", async () => {
  const { device, typeText } = await renderField(useSurgery);
  await typeText("Knee");
  let records;

  await applyAction(async () => (records = await device.readRecords()));

  expect(records.patient.history.surgery).toBe("Knee");
});

test("saves trimmed text and leaves the field as typed", async () => {
  const { account, result, typeText } = await renderField(useNotes);

  await typeText("Pain ", DEBOUNCE_MS);
  await typeText("Pain in ", DEBOUNCE_MS);

  expect(result.current.value).toBe("Pain in ");
  expect(account.getRows()).toMatchObject({
    sessions: [{ notes: "Pain in" }],
    conflicts: [],
  });
});

test("a live update leaves the text being typed and becomes a conflict", async () => {
  const { account, session, result, typeText } = await renderField(useNotes);
  await typeText("Phone", DEBOUNCE_MS);

  await applyAction(() =>
    account.seedRows({ sessions: [{ ...session, notes: "Tablet" }] }),
  );
  expect(result.current.value).toBe("Phone");

  await typeText("Phone note", DEBOUNCE_MS);
  expect(account.getRows().conflicts).toMatchObject([
    { discardedValues: { notes: "Tablet" } },
  ]);
});

test("a live update shows after editing has ended", async () => {
  const { account, session, result, typeText } = await renderField(useNotes);
  await typeText("Phone");
  await applyAction(result.current.onBlur);

  await applyAction(() =>
    account.seedRows({ sessions: [{ ...session, notes: "Tablet" }] }),
  );

  expect(result.current.value).toBe("Tablet");
});

test("deleting an ancestor cancels the save", async () => {
  const { device, cycleTarget, typeText, unmount } =
    await renderField(useNotes);
  device.goOffline();
  await typeText("Pain");

  await applyAction(
    () => device.actions.deleteRecord(cycleTarget),
    DEBOUNCE_MS,
  );
  unmount();

  expect(device.getQueue()).toMatchObject({
    writes: [{ method: "delete" }],
    refused: [],
  });
});

test("deleting a session cancels the save that would create its Pre record", async () => {
  const { device, sessionTarget, typeText } = await renderField(useAngle);
  device.goOffline();
  await typeText("60");

  await applyAction(
    () => device.actions.deleteRecord(sessionTarget),
    DEBOUNCE_MS,
  );

  expect(device.getQueue().writes).toMatchObject([{ method: "delete" }]);
});

test("text typed while the record is deleted elsewhere goes to review", async () => {
  const { device, account, session, typeText } = await renderField(useNotes);
  await typeText("Pain");

  await applyAction(
    () => account.deleteRow("sessions", session.id),
    DEBOUNCE_MS,
  );

  expect(device.getReviewItems()).toMatchObject([
    { reason: "deleted", values: { notes: "Pain" } },
  ]);
});

test("the stored value survives an invalid entry whose prefix was valid", async () => {
  const { account, result, typeText } = await renderField(useAngle);
  await typeText("60");
  await applyAction(result.current.onBlur);

  await typeText("18", DEBOUNCE_MS);
  await typeText("181");
  await applyAction(result.current.onBlur);

  expect(result.current).toMatchObject({ value: "181", error: "range" });
  expect(account.getRows().rebalancingRecords).toMatchObject([
    { angleDeg: 60 },
  ]);
});

test("a change of target saves the text to the previous target", async () => {
  const { account, result, rerender, typeText } = await renderField(useAngle);
  await typeText("60");

  await applyAction(() => rerender({ phase: "post" }));
  await applyAction(jest.fn());

  expect(result.current.value).toBe("");
  expect(account.getRows().rebalancingRecords).toMatchObject([
    { phase: "pre", angleDeg: 60 },
  ]);
});

test("a tap on a sibling of a nested field during typing is kept without a conflict", async () => {
  const { device, account, sessionTarget, typeText } =
    await renderField(useScoliosisNotes);
  await typeText("Brace");

  await applyAction(
    () =>
      device.actions.updateRecord(sessionTarget, {
        scoliosis: buildScoliosis({ side: "left" }),
      }),
    DEBOUNCE_MS,
  );

  expect(account.getRows()).toMatchObject({
    sessions: [{ scoliosis: { side: "left", notes: "Brace" } }],
    conflicts: [],
  });
});

test.each([
  [useNotes, { notes: "Pain 😀" }],
  [useScoliosisNotes, { scoliosis: { notes: "Pain 😀" } }],
])(
  "%p saves pasted text without its NUL and lone surrogate",
  async (useField, expectedValues) => {
    const { account, typeText } = await renderField(useField);

    await typeText("Pa\0in 😀\ud83d", DEBOUNCE_MS);

    expect(account.getRows().sessions).toMatchObject([expectedValues]);
  },
);
