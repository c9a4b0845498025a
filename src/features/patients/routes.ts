import type { StackRoute, TabRoute } from "../../navigation/route-definitions";
import { MedicalHistoryScreen } from "./screens/medical-history-screen";
import { PatientDetailScreen } from "./screens/patient-detail-screen";
import { PatientFormScreen } from "./screens/patient-form-screen";
import { PatientListScreen } from "./screens/patient-list-screen";

export const patientsTab: TabRoute<"Patients"> = {
  name: "Patients",
  component: PatientListScreen,
};

export const patientRoutes: readonly StackRoute[] = [
  { name: "PatientForm", component: PatientFormScreen },
  { name: "PatientDetail", component: PatientDetailScreen },
  { name: "MedicalHistory", component: MedicalHistoryScreen },
];
