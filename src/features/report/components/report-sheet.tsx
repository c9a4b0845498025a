import { type ReactNode, useEffect, useState } from "react";

import type { ReportActions, ReportState } from "../hooks/use-report-flow";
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
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsOpen(true), OPEN_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isOpen || state.status === "opening") return null;
  if (state.status === "generating") {
    return (
      <ProgressSheet
        progress={state.progress}
        onCancel={actions.cancelReport}
      />
    );
  }
  return (
    <PromptSheet prompt={state.prompt} job={state.job} actions={actions} />
  );
}
