import type {
  Cycle,
  PatientImage,
  PatientRecords,
  Session,
} from "../../../core/records/record-types";
import { groupItems } from "../../../core/storage/grouping";
import { sortCyclesNewestFirst } from "../../cycles/domain/cycle-order";
import {
  type DatedImage,
  selectImages,
} from "../../images/domain/image-selection";
import {
  buildProgressSeries,
  type ProgressSeries,
} from "../../progress/domain/progress-series";
import {
  createPhaseLookup,
  PHASES,
  type SessionPhases,
} from "../../rebalancing/domain/session-phases";
import { getCycleSessions } from "../../sessions/domain/session-order";

export interface SessionOutline {
  readonly session: Session;
  /** Counts from 1 within the cycle. */
  readonly number: number;
  readonly phases: SessionPhases;
  readonly images: readonly DatedImage[];
}

export interface CycleOutline {
  readonly cycle: Cycle;
  /** Oldest first. */
  readonly sessions: readonly SessionOutline[];
  readonly progressSeries: readonly ProgressSeries[];
}

interface ReportOutline {
  /** Newest first. */
  readonly cycles: readonly CycleOutline[];
  /** The images that belong to no session, without the profile photo. */
  readonly patientImages: readonly DatedImage[];
}

export function findProfilePhoto({
  patient,
  images,
}: PatientRecords): PatientImage | undefined {
  return images.find(({ storageKey }) => storageKey === patient.photoKey);
}

/** Groups and orders `records` once, so that no section searches all the rows. */
export function buildReportOutline(records: PatientRecords): ReportOutline {
  const getPhases = createPhaseLookup(records.rebalancingRecords);
  const sessionsByCycleId = groupItems(records.sessions, (row) => row.cycleId);
  const imagesBySessionId = groupItems(
    selectImages(records),
    (row) => row.sessionId,
  );

  function buildCycleOutline(cycle: Cycle): CycleOutline {
    const sessions = getCycleSessions(
      sessionsByCycleId.get(cycle.id) ?? [],
      cycle.id,
    );
    const rebalancingRecords = sessions.flatMap(({ id }) =>
      PHASES.flatMap((phase) => getPhases(id)[phase] ?? []),
    );
    return {
      cycle,
      sessions: sessions.map((session, index) => ({
        session,
        number: index + 1,
        phases: getPhases(session.id),
        images: imagesBySessionId.get(session.id) ?? [],
      })),
      progressSeries: buildProgressSeries(
        { sessions, rebalancingRecords },
        cycle.id,
      ),
    };
  }

  return {
    cycles: sortCyclesNewestFirst(records.cycles).map(buildCycleOutline),
    patientImages: imagesBySessionId.get(null) ?? [],
  };
}
