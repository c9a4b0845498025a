import type {
  Patient,
  RebalancingRecord,
  Session,
} from "../../src/core/api/generated/types.gen";
import {
  buildCycle,
  buildMedicalHistory,
  buildPatient,
  buildRebalancingRecord,
  buildSession,
} from "../fakes/row-factories";
import {
  buildPortrait,
  buildSessionPhotos,
  buildXRays,
  type DemoImage,
} from "./build-images";
import { getListItemId } from "./demo-lists";
import type { DemoCycle, DemoPatient, DemoSession } from "./demo-patient";
import { formatPastDate, getDemoId, type DemoRow } from "./demo-rows";

interface DemoRecords {
  /** Parents come before their children. */
  readonly rows: DemoRow[];
  readonly images: DemoImage[];
}

function getFirstSessionDaysAgo(cycles: readonly DemoCycle[]): number {
  const sessions = cycles.flatMap((cycle) => cycle.sessions);
  return Math.max(0, ...sessions.map((session) => session.daysAgo));
}

function buildConsents(
  { consent }: DemoPatient,
  givenDaysAgo: number,
): Pick<Patient, "recordsConsent" | "photoConsent"> {
  const given = { givenOn: formatPastDate(givenDaysAgo), withdrawnOn: null };
  const withdrawnOn = formatPastDate(Math.round(givenDaysAgo / 2));
  const photoConsents = {
    all: given,
    "photos-withdrawn": { ...given, withdrawnOn },
    "records-only": null,
    none: null,
  };
  return {
    recordsConsent: consent === "none" ? null : given,
    photoConsent: photoConsents[consent],
  };
}

function buildPhaseRecords(
  demoCycle: DemoCycle,
  demoSession: DemoSession,
  session: Session,
): RebalancingRecord[] {
  const postures = demoCycle.incorrectPostures.map(([position, posture]) => ({
    positionId: getListItemId("position", position),
    postureId: getListItemId("posture", posture),
  }));
  return (["pre", "post"] as const).flatMap((phase, phaseIndex) => {
    const nrs = demoSession.pain?.[phaseIndex] ?? null;
    const angleDeg = demoSession.angleDeg?.[phaseIndex] ?? null;
    const postureCount = demoSession.postureCount?.[phaseIndex] ?? null;
    if (nrs === null && angleDeg === null && postureCount === null) return [];
    return buildRebalancingRecord({
      patientId: session.patientId,
      sessionId: session.id,
      phase,
      incorrectPostureIds:
        postureCount === null ? null : postures.slice(0, postureCount),
      nrs,
      angleDeg,
      angleJoint: angleDeg === null ? "" : demoCycle.angleJoint,
    });
  });
}

function buildCycleRecords(
  demoPatient: DemoPatient,
  demoCycle: DemoCycle,
  patientId: string,
): DemoRecords {
  const startDaysAgo = getFirstSessionDaysAgo([demoCycle]);
  const cycle = buildCycle({
    id: getDemoId(`${patientId}/cycle/${startDaysAgo}`),
    patientId,
    startDate: formatPastDate(startDaysAgo),
    bodyAreaIds: demoCycle.bodyAreas.map((name) =>
      getListItemId("bodyArea", name),
    ),
    historyText: demoCycle.historyText,
    status: demoCycle.status,
  });
  const rows: DemoRow[] = [{ collection: "cycles", row: cycle }];
  const images: DemoImage[] = [];

  for (const demoSession of demoCycle.sessions) {
    const { daysAgo, pain, angleDeg, postureCount, photos, ...fields } =
      demoSession;
    const session = buildSession({
      ...demoCycle.sessionDefaults,
      ...fields,
      id: getDemoId(`${cycle.id}/session/${daysAgo}`),
      patientId,
      cycleId: cycle.id,
      date: formatPastDate(daysAgo),
    });
    rows.push({ collection: "sessions", row: session });
    for (const row of buildPhaseRecords(demoCycle, demoSession, session)) {
      rows.push({ collection: "rebalancing-records", row });
    }
    images.push(...buildSessionPhotos(demoPatient, demoSession, session));
  }
  return { rows, images };
}

export function buildPatientRecords(demoPatient: DemoPatient): DemoRecords {
  const id = getDemoId(demoPatient.details.lastName);
  const firstVisitDaysAgo = getFirstSessionDaysAgo(demoPatient.cycles);
  const portrait = buildPortrait(demoPatient, id, firstVisitDaysAgo);
  const patient = buildPatient({
    ...demoPatient.details,
    ...buildConsents(demoPatient, firstVisitDaysAgo),
    id,
    history: buildMedicalHistory(demoPatient.history),
    photoKey: portrait?.row.storageKey ?? null,
  });
  const cycleRecords = demoPatient.cycles.map((cycle) =>
    buildCycleRecords(demoPatient, cycle, id),
  );

  return {
    rows: [
      { collection: "patients", row: patient },
      ...cycleRecords.flatMap(({ rows }) => rows),
    ],
    images: [
      ...(portrait ? [portrait] : []),
      ...buildXRays(demoPatient, id),
      ...cycleRecords.flatMap(({ images }) => images),
    ],
  };
}
