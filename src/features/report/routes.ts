import type { StackRoute } from "../../navigation/route-definitions";
import { CustomiseReportScreen } from "./screens/customise-report-screen";

export const reportRoutes: readonly StackRoute[] = [
  { name: "CustomiseReport", component: CustomiseReportScreen },
];
