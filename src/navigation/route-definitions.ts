import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import type {
  StackParamList,
  StackScreenProps,
  TabParamList,
  TabScreenProps,
} from "./route-params";

/** A screen that a feature's `routes.ts` adds to the stack. */
export type StackRoute<
  Names extends keyof StackParamList = keyof StackParamList,
> = {
  [Name in Names]: {
    readonly name: Name;
    readonly component: (props: StackScreenProps<Name>) => ReactNode;
    readonly options?: NativeStackNavigationOptions;
  };
}[Names];

export interface TabRoute<Name extends keyof TabParamList> {
  readonly name: Name;
  readonly component: (props: TabScreenProps<Name>) => ReactNode;
}
