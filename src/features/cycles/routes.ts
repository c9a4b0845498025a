import type { StackRoute } from "../../navigation/route-definitions";

export const cycleRoutes: readonly StackRoute[] = [];
