import { createRecordId } from "../../src/core/records/record-ids";
import { ACCOUNT_SCOPE } from "../../src/core/records/record-types";
import type { SaveResult } from "../../src/core/storage/persisted-store";
import type { UserRuntime } from "../../src/core/user-runtime";
import {
  findMarkers,
  findReviewMarkers,
  formatMarker,
  type EditOracle,
} from "./edit-oracle";
import {
  listAncestorIds,
  listDeletableTargets,
  listRows,
} from "./record-targets";
import { openPatient, pickItem, type StepContext } from "./step-context";

const DATE = "2027-01-09";

export async function createPatient({
  device,
  oracle,
}: StepContext): Promise<void> {
  const { recordActions } = await device.openApp();
  const notes = formatMarker(oracle.createEditNumber());
  const values = {
    id: createRecordId(),
    firstName: "Ana",
    lastName: "Costa",
    notes,
  };
  oracle.expectMarker(notes, recordActions.createRecord("patients", values));
}

export async function createListItem({
  device,
  oracle,
}: StepContext): Promise<void> {
  const { recordActions } = await device.openApp();
  const name = formatMarker(oracle.createEditNumber());
  const values = {
    id: createRecordId(),
    kind: "posture",
    name,
    order: 0,
  } as const;
  oracle.expectMarker(name, recordActions.createRecord("list-items", values));
}

/** Also creates a cycle if the patient has none. */
export async function createSession(context: StepContext): Promise<void> {
  const { oracle } = context;
  const { app, view } = await openPatient(context);
  const patientId = view.patients[0]?.id;
  if (patientId === undefined) return;
  const cycleId = view.cycles[0]?.id ?? createRecordId();
  if (view.cycles.length === 0) {
    const historyText = formatMarker(oracle.createEditNumber());
    const cycle = { id: cycleId, patientId, startDate: DATE, historyText };
    oracle.expectMarker(
      historyText,
      app.recordActions.createRecord("cycles", cycle),
    );
  }
  const notes = formatMarker(oracle.createEditNumber());
  const session = {
    id: createRecordId(),
    patientId,
    cycleId,
    date: DATE,
    notes,
  };
  oracle.expectMarker(
    notes,
    app.recordActions.createRecord("sessions", session),
  );
}

export async function importImage(context: StepContext): Promise<void> {
  const { device, oracle, choice } = context;
  const { app, view } = await openPatient(context);
  const patientId = view.patients[0]?.id;
  device.services.imagePicker.enqueueSelection([{ width: 48, height: 64 }]);
  const picked = await device.services.imagePicker.pickImages({
    source: "camera",
    allowsMultiple: false,
  });
  const sourceUri = picked.status === "picked" ? picked.uris[0] : undefined;
  if (patientId === undefined || sourceUri === undefined) return;
  const sessionId = pickItem([...view.sessions, null], choice >> 4)?.id ?? null;
  void app.imageActions
    .importImage({ sourceUri, patientId, sessionId })
    .then((result) => {
      if (result.status === "imported")
        oracle.expectMarker(result.image.storageKey, result.saveResult);
    });
}

export async function showImages(context: StepContext): Promise<void> {
  const { app, view } = await openPatient(context);
  for (const image of view.images)
    void app.imageActions.loadImageUri(image, "thumbnail");
}

/** Releases the rows that the user saw disappear, with their pending uploads and review items. */
function observeDeletion(
  app: UserRuntime,
  oracle: EditOracle,
  patientId: string,
  deleteRow: () => Promise<SaveResult>,
): Promise<SaveResult> {
  const rows = listRows(app.records.getView(patientId));
  const { uploads } = app.queue.store.getState();
  const reviewItems = app.records.reviewStore.getState();
  const save = deleteRow();
  const remainingRows = listRows(app.records.getView(patientId));
  for (const row of rows.filter(
    ({ id }) => !remainingRows.some((other) => other.id === id),
  )) {
    const items = reviewItems.filter((item) => item.recordId === row.id);
    const upload = uploads.find((entry) => entry.recordId === row.id);
    oracle.releaseMarkers([
      ...findMarkers(row),
      ...findMarkers(upload?.row ?? {}),
      ...items.flatMap(findReviewMarkers),
    ]);
  }
  return save;
}

export async function deleteRecord(context: StepContext): Promise<void> {
  const { oracle, choice } = context;
  const { app, view } = await openPatient(context);
  const target = pickItem(listDeletableTargets(view), choice >> 4);
  const patientId = view.patients[0]?.id;
  if (target === undefined || patientId === undefined) return;
  oracle.expectDeletion(
    target.id,
    listAncestorIds(view, target.id),
    observeDeletion(app, oracle, patientId, () =>
      app.recordActions.deleteRecord(target),
    ),
  );
}

export async function resolveReviewItem({
  device,
  oracle,
  openForms,
  choice,
}: StepContext): Promise<void> {
  const app = await device.openApp();
  const item = pickItem(app.records.reviewStore.getState(), choice >> 1);
  const isAccepted = choice % 2 === 0;
  if (item === undefined) return;
  openForms.delete(device);
  if (!isAccepted) {
    oracle.releaseMarkers(findReviewMarkers(item));
    if (item.type === "conflict")
      void app.reviewActions.resolveConflict(item, []);
    else void app.reviewActions.discardItem(item);
  } else if (item.type === "conflict") {
    for (const { field, currentValue } of item.fields) {
      oracle.releaseMarkers(findMarkers({ [field]: currentValue }));
    }
    void app.reviewActions.resolveConflict(
      item,
      item.fields.map(({ field }) => field),
    );
  } else if (item.type === "refused-deletion") {
    void observeDeletion(app, oracle, item.patientId ?? ACCOUNT_SCOPE, () =>
      app.reviewActions.confirmDeletion(item),
    );
  } else {
    void app.reviewActions.retryItem(item);
  }
}
