import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";

import { activityTab } from "../features/activity/routes";
import { patientsTab } from "../features/patients/routes";
import { settingsTab } from "../features/settings/routes";
import type { TabParamList } from "./route-params";
import { TabBar } from "./tab-bar";

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen {...patientsTab} />
      <Tab.Screen {...activityTab} />
      <Tab.Screen {...settingsTab} />
    </Tab.Navigator>
  );
}
