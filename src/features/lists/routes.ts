import type { StackRoute } from "../../navigation/route-definitions";

export const listRoutes: readonly StackRoute[] = [];
