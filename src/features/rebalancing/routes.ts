import type { StackRoute } from "../../navigation/route-definitions";
import { RebalancingScreen } from "./screens/rebalancing-screen";

export const rebalancingRoutes: readonly StackRoute[] = [
  { name: "Rebalancing", component: RebalancingScreen },
];
