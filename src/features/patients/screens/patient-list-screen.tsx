import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../../../components/screen";

export function PatientListScreen(): ReactNode {
  const { t } = useTranslation();

  return <Screen title={t("tabs.Patients")} />;
}
