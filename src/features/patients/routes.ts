import type { StackRoute, TabRoute } from "../../navigation/route-definitions";
import { PatientListScreen } from "./screens/patient-list-screen";

export const patientsTab: TabRoute<"Patients"> = {
  name: "Patients",
  component: PatientListScreen,
};

export const patientRoutes: readonly StackRoute[] = [];
