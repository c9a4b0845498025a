import type { StackRoute } from "../../navigation/route-definitions";

export const imageRoutes: readonly StackRoute[] = [];
