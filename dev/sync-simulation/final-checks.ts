import assert from "node:assert/strict";

import { getImageId } from "../../src/core/images/image-locations";
import {
  buildRecordSet,
  type CachedRow,
} from "../../src/core/records/cached-rows";
import { buildIndexEntry } from "../../src/core/records/patient-index";
import { ACCOUNT_SCOPE } from "../../src/core/records/record-types";
import { findMarkers, findReviewMarkers } from "./edit-oracle";
import { syncNow } from "./environment-actions";
import { listRows } from "./record-targets";
import { fetchServerRows, hasImageFile } from "./server-rows";
import type { SimulatedDevice } from "./simulated-device";
import type { Simulation } from "./step-context";

const MAX_SYNC_ROUND_COUNT = 10;

/** Ends every fault, and syncs until the queues are empty and the cursors equal. */
export async function syncAllDevices({ devices }: Simulation): Promise<void> {
  for (const device of devices) {
    device.scheduleRestart(Infinity);
    device.clearFaults();
  }
  for (let round = 0; round < MAX_SYNC_ROUND_COUNT; round += 1) {
    const cursors = new Set<string | null>();
    let unsentCount = 0;
    for (const device of devices) {
      await syncNow({ device });
      const { queue, checkpoint } = await device.openApp();
      const { writes, uploads } = queue.store.getState();
      unsentCount += writes.length + uploads.length;
      cursors.add(checkpoint.store.getState().cursor);
    }
    if (round > 0 && unsentCount === 0 && cursors.size === 1) return;
  }
  assert.fail(`devices did not converge in ${MAX_SYNC_ROUND_COUNT} rounds`);
}

export async function checkNothingIsLost({
  account,
  devices,
  oracle,
}: Simulation): Promise<void> {
  const rows = await fetchServerRows(account);
  const { conflicts, images } = buildRecordSet(rows);
  const contents = rows.flatMap(({ content }) => content ?? []);
  const markers = contents.flatMap(findMarkers);
  for (const device of devices) {
    const items = (await device.openApp()).records.reviewStore.getState();
    markers.push(...items.flatMap(findReviewMarkers));
    const conflictCount = items.filter(
      ({ type }) => type === "conflict",
    ).length;
    assert.equal(
      conflictCount,
      conflicts.length,
      "a conflict is not shown for review",
    );
  }
  const survivingMarkers = new Set(markers);
  const lostMarkers = [
    ...oracle.findLostMarkers(survivingMarkers),
    ...oracle.findLostDeletions(
      contents.map(({ id }) => id),
      survivingMarkers,
    ),
  ];
  assert.ok(
    lostMarkers.length === 0,
    `edits were lost: ${lostMarkers.join(", ")}`,
  );
  for (const { id } of images) {
    assert.ok(
      await hasImageFile(account, id),
      `image ${id} has no file on the server`,
    );
  }
}

/** Goes through JSON, because Jest's sandbox gives equal objects different prototypes. */
function mapById(items: readonly ({ readonly id: string } | null)[]): unknown {
  const entries = items
    .filter((item) => item !== null)
    .map((item) => [item.id, item]);
  return JSON.parse(JSON.stringify(Object.fromEntries(entries)));
}

async function checkDevice(
  device: SimulatedDevice,
  serverRows: readonly CachedRow[],
): Promise<void> {
  const { records, reviewActions } = await device.openApp();
  // A refused edit shows on its own device only.
  for (const item of records.reviewStore.getState()) {
    if (item.type !== "conflict") void reviewActions.discardItem(item);
  }
  await device.runUntilIdle();
  const index = records.indexStore.getState();
  const scopes = [ACCOUNT_SCOPE, ...index.map(({ id }) => id)];
  void records.loadScopes(scopes);
  await device.runUntilIdle();

  const views = scopes.map(records.getView);
  assert.deepEqual(
    mapById(views.flatMap(listRows)),
    mapById(serverRows.map((row) => row.content)),
  );
  assert.deepEqual(mapById(index), mapById(views.map(buildIndexEntry)));
  for (const uri of device.services.fileStorage.files.keys()) {
    const imageId = getImageId(uri.split("/").at(-1) ?? "");
    const isDeleted = serverRows.some(
      ({ id, content }) => id === imageId && content === null,
    );
    assert.ok(
      !isDeleted,
      `file of deleted image ${imageId} is still on a device`,
    );
  }
}

/** Checks that each device shows the server's rows, both from memory and after a restart. */
export async function checkConvergence({
  account,
  devices,
}: Simulation): Promise<void> {
  const serverRows = await fetchServerRows(account);
  for (const device of devices) {
    await checkDevice(device, serverRows);
    device.services.networkStatus.setOnline(false);
    device.restart();
    await checkDevice(device, serverRows);
  }
}
