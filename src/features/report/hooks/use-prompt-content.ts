import Mail from "lucide-react-native/icons/mail";
import Share from "lucide-react-native/icons/share";
import { useTranslation } from "react-i18next";

import type { Action } from "../../../components/text-button";
import type { MailDraft } from "../../../core/services/document-services";
import { useFormatter } from "../../../i18n/use-formatter";
import {
  type ReportOptions,
  setRecordsIncluded,
  setSectionIncluded,
} from "../domain/report-options";
import type { DeliveryChannel } from "../generation/deliver-report";
import { MAX_REPORT_SIZE_MB } from "../generation/generate-report";
import type { ReportActions, ReportJob, ReportPrompt } from "./use-report-flow";

export const CHANNEL_ICONS = { mail: Mail, share: Share };

interface PromptContent {
  readonly title: string;
  readonly message: string;
  /** The first is the primary one. */
  readonly choices: readonly Action[];
}

export function usePromptContent(
  prompt: ReportPrompt,
  job: ReportJob,
  { startReport, openReport }: ReportActions,
): PromptContent {
  const { t } = useTranslation(["report", "common"]);
  const { formatDecimal } = useFormatter();

  function buildRestartChoice(label: string, options: ReportOptions): Action {
    return { label, onPress: () => startReport({ ...job, options }) };
  }

  function buildOpenChoice(channel: DeliveryChannel, draft: MailDraft): Action {
    return {
      label: t(`channels.${channel}`),
      icon: CHANNEL_ICONS[channel],
      onPress: () => openReport({ ...job, channel }, draft),
    };
  }

  const retryChoice = buildRestartChoice(
    t("common:actions.retry"),
    job.options,
  );
  const optionsWithoutImages = setSectionIncluded(job.options, "images", false);

  switch (prompt.status) {
    case "missing-images": {
      const count = prompt.imageIds.length;
      const options = setRecordsIncluded(job.options, prompt.imageIds, false);
      return {
        title: t("missingImages.title", { count }),
        message: t(`missingImages.${prompt.stage}`, { count }),
        choices: [
          buildRestartChoice(t("missingImages.skip", { count }), options),
          retryChoice,
        ],
      };
    }
    case "oversized":
      return {
        title: t("oversized.title", { limit: MAX_REPORT_SIZE_MB }),
        message: t("oversized.message", { size: formatDecimal(prompt.sizeMb) }),
        choices: [
          buildRestartChoice(t("oversized.drop"), optionsWithoutImages),
          {
            label: t("oversized.keep"),
            onPress: () => openReport(job, prompt.draft),
          },
        ],
      };
    case "failed":
    case "timed-out":
      return {
        title: t(`failure.titles.${prompt.status}`),
        message: t(
          prompt.hasImages ? "failure.withImages" : "failure.withoutImages",
        ),
        choices: prompt.hasImages
          ? [
              buildRestartChoice(t("skipImages"), optionsWithoutImages),
              retryChoice,
            ]
          : [retryChoice],
      };
    case "no-mail-account":
    case "mail-failed":
    case "share-failed":
      return {
        title: t(`delivery.${prompt.status}.title`),
        message: t(`delivery.${prompt.status}.message`),
        choices: [buildOpenChoice("share", prompt.draft)],
      };
  }
}
