import type { StackRoute } from "../../navigation/route-definitions";

export const gprRoutes: readonly StackRoute[] = [];
