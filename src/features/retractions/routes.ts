import type { StackRoute } from "../../navigation/route-definitions";
import { RetractionsScreen } from "./screens/retractions-screen";

export const retractionRoutes: readonly StackRoute[] = [
  { name: "Retractions", component: RetractionsScreen },
];
