import { screen, within } from "@testing-library/react-native";

import {
  openScreen,
  renderSignedInApp,
} from "../../../../dev/testing/render-app";
import type { Phase } from "../../../core/records/record-types";
import { findSessionPhases } from "../domain/session-phases";
import { buildCycleRows, type SessionValues } from "./build-cycle-rows";
import { buildPostureLists } from "./posture-lists";

interface RebalancingOptions extends SessionValues {
  earlierSessions?: SessionValues[];
  listItems?: ReturnType<typeof buildPostureLists>;
  initialTab?: Phase | "compare";
}

export async function renderRebalancing({
  earlierSessions = [],
  listItems = buildPostureLists(),
  initialTab,
  ...values
}: RebalancingOptions = {}) {
  const { patientId, rows } = buildCycleRows([...earlierSessions, values]);
  const sessionId = rows.sessions.at(-1)!.id;
  const app = await renderSignedInApp({ rows: { ...rows, listItems } });
  await openScreen("Rebalancing", { patientId, sessionId, initialTab });

  async function readSyncedPhases() {
    await app.waitUntilSynced();
    return findSessionPhases(
      app.account.getRows().rebalancingRecords,
      sessionId,
    );
  }

  return { ...app, patientId, sessionId, readSyncedPhases };
}

export function getTab(name: string) {
  return screen.getByRole("tab", { name });
}

export function getPainScore(score: number) {
  return screen.getByRole("radio", { name: `Pain ${score} of 10` });
}

export function getAngleInput() {
  return screen.getByLabelText("Compensation angle");
}

export function getPosture(postureName: string, positionName = "Standing") {
  return screen.getByRole("checkbox", {
    name: new RegExp(`^${postureName} · ${positionName}`),
  });
}

/** Limits queries to one card or posture list of Compare. */
export function getGroup(name: string) {
  return within(screen.getByLabelText(name));
}
