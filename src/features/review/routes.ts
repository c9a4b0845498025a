import type { StackRoute } from "../../navigation/route-definitions";

export const reviewRoutes: readonly StackRoute[] = [];
