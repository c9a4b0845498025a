import { pickFields } from "../../src/core/records/fields";
import { findRow } from "../../src/core/records/record-set";
import {
  buildEmptyRow,
  getRecordKey,
} from "../../src/core/records/record-writes";
import { findMarkers, formatMarker } from "./edit-oracle";
import { listEditableFields } from "./record-targets";
import {
  openPatient,
  pickItem,
  type OpenForm,
  type StepContext,
} from "./step-context";

/** Exceeds the 60 characters of an occupation, a joint label or a name. */
const OVERLONG_SUFFIX = "x".repeat(60);

async function loadForm(context: StepContext): Promise<OpenForm | undefined> {
  const { app, view } = await openPatient(context);
  const editableField = pickItem(
    listEditableFields(app, view),
    context.choice >> 4,
  );
  if (editableField === undefined) return undefined;
  const emptyRow = buildEmptyRow(editableField.target);
  const key = getRecordKey(editableField.target.collection, emptyRow);
  const loadedValues = findRow(app.records.getView(key.scope), key) ?? emptyRow;
  return { ...editableField, loadedValues };
}

/** Releases only the value that the form showed, which may no longer be the stored one. */
async function saveForm(
  { device, oracle, openForms }: StepContext,
  form: OpenForm | undefined,
  suffix = "",
): Promise<void> {
  if (form === undefined) return;
  const { target, field, loadedValues } = form;
  // A user leaves a form before editing its field on another screen.
  if (openForms.get(device)?.field === field) openForms.delete(device);
  const { recordActions } = await device.openApp();
  const editNumber = oracle.createEditNumber();
  const marker = formatMarker(editNumber);
  const values = {
    [field]: field === "plumbLineX" ? editNumber : marker + suffix,
  };
  oracle.releaseMarkers(findMarkers(pickFields(loadedValues, [field])));
  oracle.expectMarker(
    marker,
    recordActions.saveForm(target, { loadedValues, values }),
  );
}

export async function editField(context: StepContext): Promise<void> {
  await saveForm(context, await loadForm(context));
}

export async function enterOverlongText(context: StepContext): Promise<void> {
  await saveForm(context, await loadForm(context), OVERLONG_SUFFIX);
}

/** Saves the form that this step last opened on the device, and opens another. */
export async function saveOpenForm(context: StepContext): Promise<void> {
  const { device, openForms } = context;
  await saveForm(context, openForms.get(device));
  openForms.set(device, await loadForm(context));
}
