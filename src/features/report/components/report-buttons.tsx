import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/button";
import { ButtonRow } from "../../../components/button-row";
import type { DeliveryChannel } from "../generation/deliver-report";
import type { ReportRequest } from "../generation/generate-report";
import { CHANNEL_ICONS } from "../hooks/use-prompt-content";
import { useReportFlow } from "../hooks/use-report-flow";
import { ReportSheet } from "./report-sheet";

interface ReportButtonsProps extends ReportRequest {
  readonly channels: readonly DeliveryChannel[];
  readonly primaryChannel?: DeliveryChannel;
}

/** A button for each channel, with the sheets that follow a press. */
export function ReportButtons({
  channels,
  primaryChannel,
  ...request
}: ReportButtonsProps): ReactNode {
  const { t } = useTranslation("report");
  const { state, actions } = useReportFlow();

  return (
    <>
      <ButtonRow>
        {channels.map((channel) => (
          <Button
            key={channel}
            label={t(`channels.${channel}`)}
            icon={CHANNEL_ICONS[channel]}
            variant={channel === primaryChannel ? "primary" : "secondary"}
            isLoading={state?.job.channel === channel}
            onPress={() => actions.startReport({ ...request, channel })}
          />
        ))}
      </ButtonRow>
      {state && <ReportSheet state={state} actions={actions} />}
    </>
  );
}
