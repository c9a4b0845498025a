import { render, screen } from "@testing-library/react-native";

import { App } from "../../src/app";
import type { StackParamList } from "../../src/navigation/route-params";
import { TabNavigator } from "../../src/navigation/tab-navigator";
import { advanceTime, applyExternalChange } from "./advance-time";
import {
  createSignedInEnvironment,
  type SignedInEnvironment,
  type SignedInOptions,
} from "./signed-in-environment";
import {
  createTestEnvironment,
  type EnvironmentOptions,
  type TestEnvironment,
} from "./test-environment";

/** Longer than the debounce delay of a text field. */
const QUIET_PERIOD_MS = 1_000;

interface AppControls {
  /** Closes the app and launches it again on the same device. */
  restartApp(): Promise<void>;
  /** Advances time until typed text is saved and the device sends no further request. */
  waitUntilSynced(): Promise<void>;
}

async function launchApp(
  { services }: TestEnvironment,
  { prepareDevice }: EnvironmentOptions,
): Promise<AppControls> {
  async function mountApp(): Promise<void> {
    render(<App services={services} />);
    await advanceTime(0);
  }

  prepareDevice?.(services);
  await mountApp();

  return {
    async restartApp() {
      screen.unmount();
      await advanceTime(0);
      await mountApp();
    },
    async waitUntilSynced() {
      const { requests } = services.apiTransport;
      let requestCount: number;
      do {
        requestCount = requests.length;
        await advanceTime(QUIET_PERIOD_MS);
      } while (requests.length > requestCount);
    },
  };
}

export async function renderSignedOutApp(
  options: EnvironmentOptions = {},
): Promise<TestEnvironment & AppControls> {
  const environment = createTestEnvironment(options);
  return { ...environment, ...(await launchApp(environment, options)) };
}

export async function renderSignedInApp(
  options: SignedInOptions = {},
): Promise<SignedInEnvironment & AppControls> {
  const environment = await createSignedInEnvironment(options);
  return { ...environment, ...(await launchApp(environment, options)) };
}

/** Opens a signed-in screen directly, for a test that is not about the way there. */
export async function openScreen<Name extends keyof StackParamList>(
  name: Name,
  params?: StackParamList[Name],
): Promise<void> {
  // App exposes no navigation ref, so this reads the prop that the stack passes to its first screen.
  const { navigation } = screen.UNSAFE_getByType(TabNavigator).props;
  await applyExternalChange(() => navigation.navigate(name, params));
}
