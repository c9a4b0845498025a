import type { StackRoute } from "../../navigation/route-definitions";

export const retractionRoutes: readonly StackRoute[] = [];
