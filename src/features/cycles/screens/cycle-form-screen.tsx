import Info from "lucide-react-native/icons/info";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../../components/banner";
import { Button } from "../../../components/button";
import { ScrollScreen } from "../../../components/scroll-screen";
import { useDiscardGuard } from "../../../components/use-discard-guard";
import { useZodForm } from "../../../components/use-zod-form";
import { useRecordActions } from "../../../core/records/record-hooks";
import { createRecordId } from "../../../core/records/record-ids";
import type { Cycle, PatientRecords } from "../../../core/records/record-types";
import { useToday } from "../../../i18n/use-today";
import type { StackScreenProps } from "../../../navigation/route-params";
import { DeletedRecordScreen } from "../../patients/components/deleted-record-screen";
import { PatientFallbackScreen } from "../../patients/components/patient-records-gate";
import { formatFullName } from "../../patients/domain/patient-name";
import { useLoadedRecords } from "../../patients/hooks/use-loaded-records";
import { getCycleSessions } from "../../sessions/domain/session-order";
import { useStartSession } from "../../sessions/hooks/use-start-session";
import { CycleFields } from "../components/cycle-fields";
import { DeleteCycleRow } from "../components/delete-cycle-row";
import {
  buildCycleFormValues,
  cycleFormSchema,
  type CycleFormValues,
} from "../domain/cycle-form";

interface CycleFormProps extends StackScreenProps<"CycleForm"> {
  readonly title: string;
  readonly records: PatientRecords;
  /** Undefined for a new cycle. */
  readonly loadedCycle: Cycle | undefined;
}

function CycleForm({
  route,
  navigation,
  title,
  records,
  loadedCycle,
}: CycleFormProps): ReactNode {
  const { t } = useTranslation(["cycles", "common"]);
  const { patientId, cycleId, startsSession = false } = route.params;
  const { createRecord, saveForm } = useRecordActions();
  const { addSession } = useStartSession(records);
  const [id] = useState(() => cycleId ?? createRecordId());
  const form = useZodForm(
    cycleFormSchema,
    buildCycleFormValues(loadedCycle, useToday()),
  );
  const { discardSheet, allowExit } = useDiscardGuard(form.formState.isDirty);
  const [firstSession] = getCycleSessions(records.sessions, id);

  async function saveCycle(values: CycleFormValues): Promise<void> {
    const result = loadedCycle
      ? await saveForm(
          { collection: "cycles", patientId, id },
          { loadedValues: loadedCycle, values },
        )
      : await createRecord("cycles", { id, patientId, ...values });
    // The screen's banner reports the failure, and Save repeats the write.
    if (result === "failed") return;
    allowExit();
    if (startsSession) await addSession(id, "replace");
    else navigation.goBack();
  }

  function closeCycleScreens(): void {
    allowExit();
    navigation.popTo("PatientDetail", { patientId });
  }

  return (
    <ScrollScreen
      title={title}
      subtitle={formatFullName(records.patient)}
      footer={
        <Button
          label={t(startsSession ? "form.saveAndStart" : "common:actions.save")}
          onPress={form.handleSubmit(saveCycle)}
        />
      }
    >
      {startsSession && (
        <Banner tone="primary" icon={Info} message={t("form.startsSession")} />
      )}
      <CycleFields
        form={form}
        savedBodyAreaIds={loadedCycle?.bodyAreaIds ?? []}
        maximumStartDate={firstSession?.date}
        hasStatusField={!startsSession}
      />
      {loadedCycle && (
        <DeleteCycleRow
          cycle={loadedCycle}
          onBeforeDelete={closeCycleScreens}
        />
      )}
      {discardSheet}
    </ScrollScreen>
  );
}

export function CycleFormScreen(
  props: StackScreenProps<"CycleForm">,
): ReactNode {
  const { t } = useTranslation("cycles");
  const { patientId, cycleId } = props.route.params;
  const state = useLoadedRecords(patientId);
  const title = t(cycleId ? "form.editTitle" : "form.createTitle");

  if (state.status !== "ready") {
    return <PatientFallbackScreen title={title} state={state} />;
  }
  const cycle = state.cycles.find(({ id }) => id === cycleId);
  if (cycleId && !cycle) {
    return <DeletedRecordScreen title={title} recordType="cycle" />;
  }
  return (
    <CycleForm {...props} title={title} records={state} loadedCycle={cycle} />
  );
}
