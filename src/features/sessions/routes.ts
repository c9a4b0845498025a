import type { StackRoute } from "../../navigation/route-definitions";

export const sessionRoutes: readonly StackRoute[] = [];
