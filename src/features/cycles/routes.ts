import type { StackRoute } from "../../navigation/route-definitions";
import { CycleDetailScreen } from "./screens/cycle-detail-screen";
import { CycleFormScreen } from "./screens/cycle-form-screen";

export const cycleRoutes: readonly StackRoute[] = [
  { name: "CycleForm", component: CycleFormScreen },
  { name: "CycleDetail", component: CycleDetailScreen },
];
