import type { StackRoute } from "../../navigation/route-definitions";

export const reportRoutes: readonly StackRoute[] = [];
