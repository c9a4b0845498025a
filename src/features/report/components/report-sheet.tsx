import type { ReactNode } from "react";

import { setSectionIncluded } from "../domain/report-options";
import { useHasElapsed } from "../hooks/use-has-elapsed";
import type { ReportActions, ReportState } from "../hooks/use-report-flow";
import { FirstSyncSheet } from "./first-sync-sheet";
import { ProgressSheet } from "./progress-sheet";
import { PromptSheet } from "./prompt-sheet";

/** Longer than a double tap, whose second tap would otherwise press the sheet's Cancel button. */
const OPEN_DELAY_MS = 400;

interface ReportSheetProps {
  readonly state: ReportState;
  readonly actions: ReportActions;
}

/** Shows the progress of a report, and the questions that it raises. */
export function ReportSheet({ state, actions }: ReportSheetProps): ReactNode {
  const isOpen = useHasElapsed(OPEN_DELAY_MS);
  const { job } = state;

  function restartWithoutImages(): void {
    actions.cancelReport();
    actions.startReport({
      ...job,
      options: setSectionIncluded(job.options, "images", false),
    });
  }

  if (!isOpen || state.status === "opening") return null;
  if (state.status === "waiting-for-sync") {
    return (
      <FirstSyncSheet
        onComplete={() => actions.startReport(job)}
        onCancel={actions.cancelReport}
      />
    );
  }
  if (state.status === "generating") {
    return (
      <ProgressSheet
        progress={state.progress}
        onSkipImages={restartWithoutImages}
        onCancel={actions.cancelReport}
      />
    );
  }
  return <PromptSheet prompt={state.prompt} job={job} actions={actions} />;
}
