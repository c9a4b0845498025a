import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { ListItem } from "../core/api/generated";

type PatientParams = { patientId: string };
type SessionParams = PatientParams & { sessionId: string };
type ImageParams = PatientParams & { imageId: string };
type ImageScopeParams = { sessionId?: string; cycleId?: string };

export type TabParamList = {
  Patients: undefined;
  Activity: undefined;
  Settings: undefined;
};

/** Parameters hold ids, never records, so a screen always shows the current row. */
export type StackParamList = {
  SignIn: undefined;
  Register: { email: string };
  ResetRequest: { email: string };
  ResetConfirm: { email: string };

  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  PatientForm: Partial<PatientParams>;
  PatientDetail: PatientParams;
  MedicalHistory: PatientParams;
  CycleForm: PatientParams & { cycleId?: string; startsSession?: boolean };
  CycleDetail: PatientParams & { cycleId: string };

  Session: SessionParams;
  GprOverview: SessionParams;
  Scoliosis: SessionParams;
  Retractions: SessionParams;
  Rebalancing: SessionParams & { initialTab?: "pre" | "post" | "compare" };
  SessionNotes: SessionParams;

  PatientImages: PatientParams & ImageScopeParams;
  ImageViewer: ImageParams & ImageScopeParams;
  ImageMeasurement: ImageParams & { initialTool?: "plumbLine" };
  BeforeAfter: PatientParams & { imageId?: string };
  CustomiseReport: PatientParams;

  Lists: { kind?: ListItem["kind"] };
  ArchivedListItems: { kind: ListItem["kind"] };
  Review: undefined;
  SyncStatus: undefined;
  Profile: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  Language: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    NativeStackScreenProps<StackParamList>
  >;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends StackParamList {}
  }
}
