import { useEffect, useRef, useState } from "react";

import type { MailDraft } from "../../../core/services/document-services";
import { useServices } from "../../../core/services/services-context";
import { useFirstSyncProgress } from "../../../core/sync/sync-hooks";
import {
  type DeliveryChannel,
  type DeliveryFailure,
  deliverReport,
} from "../generation/deliver-report";
import {
  generateReport,
  type GenerationResult,
  type ReportRequest,
} from "../generation/generate-report";
import type { ReportProgress } from "../generation/report-progress";
import { useReportDependencies } from "./use-report-dependencies";

export interface ReportJob extends ReportRequest {
  readonly channel: DeliveryChannel;
}

/** A result that needs the user's decision. */
export type ReportPrompt =
  | Exclude<GenerationResult, { status: "generated" | "cancelled" }>
  | { readonly status: DeliveryFailure; readonly draft: MailDraft };

export type ReportState = { readonly job: ReportJob } & (
  | { readonly status: "generating"; readonly progress: ReportProgress }
  | { readonly status: "prompting"; readonly prompt: ReportPrompt }
  | { readonly status: "waiting-for-sync" }
  | { readonly status: "opening" }
);

export interface ReportActions {
  /** Generates the report and opens it in `job.channel`. Does nothing while one is being generated. */
  startReport(job: ReportJob): void;
  /** Opens a report that is already generated. */
  openReport(job: ReportJob, draft: MailDraft): Promise<void>;
  cancelReport(): void;
}

interface ReportFlow {
  /** Null while idle. */
  readonly state: ReportState | null;
  readonly actions: ReportActions;
}

export function useReportFlow(): ReportFlow {
  const services = useServices();
  const dependencies = useReportDependencies();
  const hasAllRecords = useFirstSyncProgress() === null;
  const [state, setState] = useState<ReportState | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function openReport(job: ReportJob, draft: MailDraft): Promise<void> {
    const status = await deliverReport(draft, job.channel, services);
    if (status === "opened") setState(null);
    else setState({ status: "prompting", prompt: { status, draft }, job });
  }

  async function runJob(job: ReportJob, signal: AbortSignal): Promise<void> {
    function onProgress(progress: ReportProgress): void {
      if (!signal.aborted) setState({ status: "generating", progress, job });
    }

    onProgress({ stage: "reading" });
    const result = await generateReport(job, {
      ...dependencies,
      signal,
      onProgress,
    });
    if (signal.aborted) return;
    controllerRef.current = null;

    if (result.status === "cancelled") {
      setState(null);
    } else if (result.status === "generated") {
      setState({ status: "opening", job });
      await openReport(job, result.draft);
    } else {
      setState({ status: "prompting", prompt: result, job });
    }
  }

  function startReport(job: ReportJob): void {
    if (controllerRef.current !== null) return;
    if (!hasAllRecords) {
      setState({ status: "waiting-for-sync", job });
      return;
    }
    controllerRef.current = new AbortController();
    void runJob(job, controllerRef.current.signal);
  }

  function cancelReport(): void {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setState(null);
  }

  return { state, actions: { startReport, openReport, cancelReport } };
}
