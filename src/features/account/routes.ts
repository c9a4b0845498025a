import type { StackRoute } from "../../navigation/route-definitions";
import { ChangePasswordScreen } from "./screens/change-password-screen";
import { DeleteAccountScreen } from "./screens/delete-account-screen";
import { ProfileScreen } from "./screens/profile-screen";

export const accountRoutes: readonly StackRoute[] = [
  { name: "Profile", component: ProfileScreen },
  { name: "ChangePassword", component: ChangePasswordScreen },
  { name: "DeleteAccount", component: DeleteAccountScreen },
];
