import { randomBytes } from "node:crypto";

import type { AuthResponse, LoginRequest } from "../../src/core/api/generated";
import { DEMO_CREDENTIALS } from "../demo-data/demo-credentials";
import { seedDemoAccount } from "../demo-data/seed-demo-account";
import { getApiBaseUrl } from "./preview-url";

export type Account = LoginRequest & AuthResponse;

async function authenticateAccount(
  route: "login" | "register",
  credentials: LoginRequest,
): Promise<Account> {
  const response = await fetch(`${getApiBaseUrl()}/auth/${route}`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(credentials),
  });
  if (!response.ok) {
    throw new Error(`POST /auth/${route} returned ${response.status}`);
  }
  const auth: AuthResponse = await response.json();
  return { ...credentials, ...auth };
}

export function generateCredentials(): LoginRequest {
  return {
    email: `therapist.${randomBytes(4).toString("hex")}@example.com`,
    password: "correct horse battery",
  };
}

/** Registers an account without records, under a unique address. */
export function registerAccount(): Promise<Account> {
  return authenticateAccount("register", generateCredentials());
}

/** Registers an account with its own copy of the demo records. */
export async function registerDemoCopy(): Promise<Account> {
  const account = await registerAccount();
  await seedDemoAccount({
    baseUrl: getApiBaseUrl(),
    credentials: { email: account.email, password: account.password },
  });
  return account;
}

export function signInToDemoAccount(): Promise<Account> {
  return authenticateAccount("login", DEMO_CREDENTIALS);
}
