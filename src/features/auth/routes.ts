import type { StackRoute } from "../../navigation/route-definitions";
import { SignInScreen } from "./screens/sign-in-screen";

/** The signed-out screens. The first one opens at launch. */
export const authRoutes: readonly StackRoute[] = [
  { name: "SignIn", component: SignInScreen },
];
