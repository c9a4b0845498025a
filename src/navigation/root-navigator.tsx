import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import { useDismissUndo } from "../components/toast-provider";
import { useAuth } from "../core/auth/auth-hooks";
import { authRoutes } from "../features/auth/routes";
import { typography } from "../theme/tokens";
import { useTheme } from "../theme/use-theme";
import type { StackRoute } from "./route-definitions";
import type { StackParamList } from "./route-params";
import { signedInRoutes } from "./signed-in-routes";

const Stack = createNativeStackNavigator<StackParamList>();

function renderRoute<Name extends keyof StackParamList>({
  name,
  component,
  options,
}: StackRoute<Name>): ReactNode {
  return (
    <Stack.Screen<Name>
      key={name}
      name={name}
      component={component}
      options={options}
    />
  );
}

export function RootNavigator(): ReactNode {
  const { colors } = useTheme();
  const dismissUndo = useDismissUndo();
  const routes = useAuth().status === "signed-in" ? signedInRoutes : authRoutes;
  const { fontFamily, fontSize } = typography.section;

  return (
    <Stack.Navigator
      screenListeners={({ navigation, route }) => ({
        blur() {
          const isCovered = navigation
            .getState()
            .routes.some(({ key }) => key === route.key);
          // On a pushed screen, Undo would seem to concern that screen's record.
          if (isCovered) dismissUndo();
        },
      })}
      screenOptions={{
        // `Screen` sets the title. The default would be the route's name.
        title: "",
        headerTitleAlign: "center",
        headerTitleStyle: { fontFamily, fontSize, fontWeight: "normal" },
        headerTintColor: colors.text,
        headerShadowVisible: false,
        headerBackButtonDisplayMode: "minimal",
        // The iOS back menu can leave a form without passing its discard guard.
        headerBackButtonMenuEnabled: false,
        // iOS 26 would draw a button's background behind the save indicator.
        headerRightBackgroundVisible: false,
        // iOS 26 would go back on a rightward drag anywhere, also on a slider or a swiped row.
        fullScreenGestureEnabled: false,
      }}
    >
      {routes.map(renderRoute)}
    </Stack.Navigator>
  );
}
