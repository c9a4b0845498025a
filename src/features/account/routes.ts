import type { StackRoute } from "../../navigation/route-definitions";

export const accountRoutes: readonly StackRoute[] = [];
