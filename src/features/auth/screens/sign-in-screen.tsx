import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../../../components/screen";

export function SignInScreen(): ReactNode {
  const { t } = useTranslation("auth");

  return <Screen title={t("signIn.title")} />;
}
