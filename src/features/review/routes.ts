import type { StackRoute } from "../../navigation/route-definitions";
import { ReviewScreen } from "./screens/review-screen";
import { SyncStatusScreen } from "./screens/sync-status-screen";

export const reviewRoutes: readonly StackRoute[] = [
  { name: "Review", component: ReviewScreen },
  { name: "SyncStatus", component: SyncStatusScreen },
];
