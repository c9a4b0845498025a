import { accountRoutes } from "../features/account/routes";
import { cycleRoutes } from "../features/cycles/routes";
import { gprRoutes } from "../features/gpr/routes";
import { imageRoutes } from "../features/images/routes";
import { listRoutes } from "../features/lists/routes";
import { measurementRoutes } from "../features/measurement/routes";
import { patientRoutes } from "../features/patients/routes";
import { rebalancingRoutes } from "../features/rebalancing/routes";
import { reportRoutes } from "../features/report/routes";
import { retractionRoutes } from "../features/retractions/routes";
import { reviewRoutes } from "../features/review/routes";
import { sessionRoutes } from "../features/sessions/routes";
import { settingsRoutes } from "../features/settings/routes";
import type { StackRoute } from "./route-definitions";
import { TabNavigator } from "./tab-navigator";

export const signedInRoutes: readonly StackRoute[] = [
  { name: "Tabs", component: TabNavigator, options: { headerShown: false } },
  ...accountRoutes,
  ...cycleRoutes,
  ...gprRoutes,
  ...imageRoutes,
  ...listRoutes,
  ...measurementRoutes,
  ...patientRoutes,
  ...rebalancingRoutes,
  ...reportRoutes,
  ...retractionRoutes,
  ...reviewRoutes,
  ...sessionRoutes,
  ...settingsRoutes,
];
