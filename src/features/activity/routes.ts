import type { TabRoute } from "../../navigation/route-definitions";
import { ActivityScreen } from "./screens/activity-screen";

export const activityTab: TabRoute<"Activity"> = {
  name: "Activity",
  component: ActivityScreen,
};
