import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { RadioChips } from "../../../components/radio-chips";
import { spacing } from "../../../theme/tokens";
import {
  PATIENT_FILTERS,
  type PatientFilter,
  type PatientsByFilter,
} from "../domain/patient-search";

interface PatientFiltersProps {
  readonly matches: PatientsByFilter;
  readonly filter: PatientFilter;
  readonly onChange: (filter: PatientFilter) => void;
}

/** One line that scrolls sideways, so enlarged text leaves room for the list. */
export function PatientFilters({
  matches,
  filter,
  onChange,
}: PatientFiltersProps): ReactNode {
  const { t } = useTranslation("patients");

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <RadioChips
        label={t("list.filterLabel")}
        options={PATIENT_FILTERS.map((value) => ({
          value,
          label: t(`list.filters.${value}`, { total: matches[value].length }),
        }))}
        value={filter}
        onChange={onChange}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg, marginBottom: -spacing.xs },
  content: { paddingHorizontal: spacing.lg },
});
