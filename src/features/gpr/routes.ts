import type { StackRoute } from "../../navigation/route-definitions";
import { GprOverviewScreen } from "./screens/gpr-overview-screen";

export const gprRoutes: readonly StackRoute[] = [
  { name: "GprOverview", component: GprOverviewScreen },
];
