import type { StackRoute } from "../../navigation/route-definitions";

export const rebalancingRoutes: readonly StackRoute[] = [];
