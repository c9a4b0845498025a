import ChartLine from "lucide-react-native/icons/chart-line";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Images from "lucide-react-native/icons/images";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "../../../components/list-card";
import { SectionHeader } from "../../../components/section-header";
import { SwitchRow } from "../../../components/switch-row";
import { REPORT_SECTIONS, setSectionIncluded } from "../domain/report-options";
import type { OptionsProps } from "./options-props";

const SECTION_ICONS = {
  history: ClipboardList,
  notes: NotebookPen,
  charts: ChartLine,
  images: Images,
};

export function SectionOptions({ options, onChange }: OptionsProps): ReactNode {
  const { t } = useTranslation("report");

  return (
    <>
      <SectionHeader
        title={t("customise.sectionsTitle")}
        description={t("customise.sectionsDescription")}
      />
      <ListCard>
        {REPORT_SECTIONS.map((section) => (
          <SwitchRow
            key={section}
            icon={SECTION_ICONS[section]}
            label={t(`customise.sections.${section}.label`)}
            description={t(`customise.sections.${section}.description`)}
            isOn={options.sections[section]}
            onChange={(isOn) =>
              onChange(setSectionIncluded(options, section, isOn))
            }
          />
        ))}
      </ListCard>
    </>
  );
}
