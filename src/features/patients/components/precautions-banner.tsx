import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../../components/banner";

interface PrecautionsBannerProps {
  readonly precautions: string;
}

/** Renders nothing when `precautions` is empty. */
export function PrecautionsBanner({
  precautions,
}: PrecautionsBannerProps): ReactNode {
  const { t } = useTranslation("patients");

  if (precautions === "") return null;
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      message={t("precautionsBanner", { precautions })}
    />
  );
}
