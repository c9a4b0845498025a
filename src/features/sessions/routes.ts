import type { StackRoute } from "../../navigation/route-definitions";
import { ScoliosisScreen } from "./screens/scoliosis-screen";
import { SessionNotesScreen } from "./screens/session-notes-screen";
import { SessionScreen } from "./screens/session-screen";

export const sessionRoutes: readonly StackRoute[] = [
  { name: "Session", component: SessionScreen },
  { name: "Scoliosis", component: ScoliosisScreen },
  { name: "SessionNotes", component: SessionNotesScreen },
];
