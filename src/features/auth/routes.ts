import type { StackRoute } from "../../navigation/route-definitions";
import { RegisterScreen } from "./screens/register-screen";
import { ResetConfirmScreen } from "./screens/reset-confirm-screen";
import { ResetRequestScreen } from "./screens/reset-request-screen";
import { SignInScreen } from "./screens/sign-in-screen";

/** The signed-out screens. The first one opens at launch. */
export const authRoutes: readonly StackRoute[] = [
  { name: "SignIn", component: SignInScreen, options: { headerShown: false } },
  { name: "Register", component: RegisterScreen },
  { name: "ResetRequest", component: ResetRequestScreen },
  { name: "ResetConfirm", component: ResetConfirmScreen },
];
