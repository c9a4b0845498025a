import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { IconButton } from "../../../components/icon-button";
import { Screen } from "../../../components/screen";
import { SearchField } from "../../../components/search-field";
import { usePatientIndex } from "../../../core/records/record-hooks";
import type { TabScreenProps } from "../../../navigation/route-params";
import { NoMatchState } from "../components/no-match-state";
import { NoPatientsState } from "../components/no-patients-state";
import { PatientFilters } from "../components/patient-filters";
import { PatientList } from "../components/patient-list";
import {
  sortPatients,
  type PatientFilter,
  searchPatients,
} from "../domain/patient-search";
import { useFocusedValue } from "../hooks/use-focused-value";

export function PatientListScreen({
  navigation,
}: TabScreenProps<"Patients">): ReactNode {
  const { t } = useTranslation(["patients", "common"]);
  const patients = useFocusedValue(usePatientIndex());
  const [searchText, setSearchText] = useState("");
  const [filter, setFilter] = useState<PatientFilter>("all");
  const query = searchText.trim();
  const sortedPatients = useMemo(() => sortPatients(patients), [patients]);
  const matches = useMemo(
    () => searchPatients(sortedPatients, query),
    [sortedPatients, query],
  );

  function addPatient(): void {
    // The search or the filter could hide the new patient.
    setSearchText("");
    setFilter("all");
    navigation.navigate("PatientForm", {});
  }

  function renderContent(): ReactNode {
    if (patients.length === 0) {
      return <NoPatientsState onAddPatient={addPatient} />;
    }
    if (matches[filter].length === 0) {
      return (
        <KeyboardAvoidingView
          behavior="padding"
          automaticOffset
          style={styles.noMatch}
        >
          <NoMatchState
            query={query}
            filter={filter}
            matches={matches}
            onChangeFilter={setFilter}
            onClearQuery={() => setSearchText("")}
          />
        </KeyboardAvoidingView>
      );
    }
    return (
      <PatientList patients={matches[filter]} query={query} filter={filter} />
    );
  }

  return (
    <Screen
      title={t("common:tabs.Patients")}
      headerAction={
        <IconButton
          icon={Plus}
          label={t("list.add")}
          isFilled
          onPress={addPatient}
        />
      }
      accessory={
        patients.length > 0 && (
          <>
            <SearchField
              label={t("list.search")}
              value={searchText}
              onChangeText={setSearchText}
            />
            <PatientFilters
              matches={matches}
              filter={filter}
              onChange={setFilter}
            />
          </>
        )
      }
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  noMatch: { flex: 1 },
});
