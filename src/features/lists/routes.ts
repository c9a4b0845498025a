import type { StackRoute } from "../../navigation/route-definitions";
import { ArchivedItemsScreen } from "./screens/archived-items-screen";
import { ListsScreen } from "./screens/lists-screen";

export const listRoutes: readonly StackRoute[] = [
  { name: "Lists", component: ListsScreen },
  { name: "ArchivedListItems", component: ArchivedItemsScreen },
];
