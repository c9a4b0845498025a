import type { StackRoute } from "../../navigation/route-definitions";
import { BeforeAfterScreen } from "./screens/before-after-screen";
import { MeasurementScreen } from "./screens/measurement-screen";

export const measurementRoutes: readonly StackRoute[] = [
  {
    name: "ImageMeasurement",
    component: MeasurementScreen,
    // The iOS back gesture would take over a drag to the right.
    options: { gestureEnabled: false },
  },
  { name: "BeforeAfter", component: BeforeAfterScreen },
];
