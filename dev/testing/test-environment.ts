import { configure } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import type { Services } from "../../src/core/services/services";
import { createFakeServer, type FakeServer } from "../fake-server/fake-server";
import { FakeDatePicker } from "../fakes/fake-date-picker";
import { createFakeServices, type FakeServices } from "../fakes/fake-services";
import { createTestUser, type TestUser } from "./test-user";

// Jest's fake timers measure this, so the load on the machine cannot fail a query.
configure({ asyncUtilTimeout: 3_000 });

export interface EnvironmentOptions {
  /** Local time unless it has an offset. */
  readonly currentTime?: string;
  readonly windowWidth?: number;
  readonly fontScale?: number;
  /** Changes the device just before the first render. */
  readonly prepareDevice?: (services: FakeServices) => void;
}

export interface TestEnvironment {
  readonly server: FakeServer;
  readonly services: FakeServices & Pick<Services, "DatePicker">;
  readonly user: TestUser;
}

/** Installs fake timers, which the clocks of the device and the server follow. */
export function createTestEnvironment({
  currentTime = "2027-01-09T10:00",
  windowWidth = 390,
  fontScale = 1,
}: EnvironmentOptions): TestEnvironment {
  jest.useFakeTimers({
    now: new Date(currentTime),
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate", "clearImmediate"],
  });
  const metrics = { width: windowWidth, height: 844, scale: 3, fontScale };
  Dimensions.set({ window: metrics, screen: metrics });

  const server = createFakeServer();
  return {
    server,
    services: { ...createFakeServices({ server }), DatePicker: FakeDatePicker },
    user: createTestUser(),
  };
}
