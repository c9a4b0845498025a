import { createAppRuntime } from "../../src/core/app-runtime";
import type { FakeAccount } from "../fake-server/fake-account";
import {
  createTestEnvironment,
  type EnvironmentOptions,
  type TestEnvironment,
} from "./test-environment";

export interface SignedInOptions extends EnvironmentOptions {
  /** Stored on the server, and synced to the device before the first render. */
  readonly rows?: Parameters<FakeAccount["seedRows"]>[0];
}

export interface SignedInEnvironment extends TestEnvironment {
  /** The user's data on the server. Its writes count as those of a second device. */
  readonly account: FakeAccount;
}

/** Leaves the device as an earlier launch that signed in and synced would. */
export async function createSignedInEnvironment(
  options: SignedInOptions,
): Promise<SignedInEnvironment> {
  const environment = createTestEnvironment(options);
  const account = environment.server.createAccount();
  account.seedRows(options.rows ?? {});

  const runtime = createAppRuntime(environment.services);
  await runtime.start();
  await runtime.authActions.signIn({
    email: account.email,
    password: account.password,
  });
  const userRuntime = runtime.getUserRuntime();
  if (userRuntime === null)
    throw new Error("signing in to the fake server failed");
  await userRuntime.start();
  await userRuntime.sync.syncNow();
  runtime.stop();

  return { ...environment, account };
}
