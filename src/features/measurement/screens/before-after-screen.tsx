import { useNavigation } from "@react-navigation/native";
import Columns2 from "lucide-react-native/icons/columns-2";
import DraftingCompass from "lucide-react-native/icons/drafting-compass";
import Grid3x3 from "lucide-react-native/icons/grid-3x3";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipGroup } from "../../../components/chip";
import { EmptyState } from "../../../components/empty-state";
import { Screen } from "../../../components/screen";
import { ScrollContent } from "../../../components/scroll-content";
import { Text } from "../../../components/text";
import type { PatientRecords } from "../../../core/records/record-types";
import type { StackScreenProps } from "../../../navigation/route-params";
import { selectImages } from "../../images/domain/image-selection";
import { PatientRecordsGate } from "../../patients/components/patient-records-gate";
import { formatFullName } from "../../patients/domain/patient-name";
import {
  type ComparisonOptions,
  ComparisonPanes,
} from "../components/comparison-panes";
import { ImageChoiceStrip } from "../components/image-choice-strip";
import {
  COMPARISON_SIDES,
  type ComparisonSide,
  selectDefaultPair,
} from "../domain/comparison-pair";

const OPTION_CHIPS = [
  { name: "hasLines", icon: DraftingCompass },
  { name: "hasGrid", icon: Grid3x3 },
  { name: "isCropped", icon: ZoomIn },
] as const;

const DEFAULT_OPTIONS: ComparisonOptions = {
  hasLines: true,
  hasGrid: false,
  isCropped: false,
};

type ChosenIds = Partial<Record<ComparisonSide, string>>;

interface ComparisonProps {
  readonly records: PatientRecords;
  readonly imageId: string | undefined;
}

function Comparison({ records, imageId }: ComparisonProps): ReactNode {
  const { t } = useTranslation("measurement");
  const navigation = useNavigation();
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const [chosenIds, setChosenIds] = useState<ChosenIds>({});
  const images = selectImages(records);
  const defaults = selectDefaultPair(images, imageId);

  if (defaults === null) {
    return (
      <EmptyState
        icon={Columns2}
        title={t("comparison.empty.title")}
        message={t("comparison.empty.message")}
        action={{
          label: t("comparison.empty.action"),
          onPress: () => navigation.goBack(),
        }}
      />
    );
  }
  const pair = {
    before: images.find(({ id }) => id === chosenIds.before) ?? defaults.before,
    after: images.find(({ id }) => id === chosenIds.after) ?? defaults.after,
  };

  return (
    <ScrollContent>
      <ComparisonPanes pair={pair} options={options} />
      <Text variant="caption" color="textSecondary">
        {t("comparison.hint")}
      </Text>
      <ChipGroup label={t("comparison.options.label")}>
        {OPTION_CHIPS.map(({ name, icon }) => (
          <Chip
            key={name}
            role="checkbox"
            label={t(`comparison.options.${name}`)}
            icon={icon}
            isSelected={options[name]}
            onPress={() => setOptions({ ...options, [name]: !options[name] })}
          />
        ))}
      </ChipGroup>
      {COMPARISON_SIDES.map((side) => (
        <ImageChoiceStrip
          key={side}
          title={t(`comparison.${side}.choice`)}
          images={images}
          selectedId={pair[side].id}
          onSelect={(id) => setChosenIds({ ...chosenIds, [side]: id })}
        />
      ))}
    </ScrollContent>
  );
}

export function BeforeAfterScreen({
  route,
}: StackScreenProps<"BeforeAfter">): ReactNode {
  const { t } = useTranslation("measurement");
  const { patientId, imageId } = route.params;
  const title = t("comparison.title");

  return (
    <PatientRecordsGate patientId={patientId} title={title}>
      {(records) => (
        <Screen title={title} subtitle={formatFullName(records.patient)} isWide>
          <Comparison records={records} imageId={imageId} />
        </Screen>
      )}
    </PatientRecordsGate>
  );
}
