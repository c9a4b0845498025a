import type { StackRoute } from "../../navigation/route-definitions";

export const measurementRoutes: readonly StackRoute[] = [];
