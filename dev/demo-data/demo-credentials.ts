import type { LoginRequest } from "../../src/core/api/generated/types.gen";

export const DEMO_CREDENTIALS: LoginRequest = {
  email: "demo@example.com",
  password: "aplomb-demo",
};
