import type { ApiTransport } from "../services/network-services";
import type {
  AuthResponse,
  ChangePasswordRequest,
  DeleteAccountRequest,
  LoginRequest,
  RegisterRequest,
  ResetConfirmRequest,
  ResetRequest,
} from "./generated/types.gen";
import { zAuthResponse } from "./generated/zod.gen";
import {
  createAuthorizedSender,
  createRequestSender,
  type TokenSource,
} from "./http-client";

export interface AuthApi {
  registerUser(body: RegisterRequest): Promise<AuthResponse>;
  logInUser(body: LoginRequest): Promise<AuthResponse>;
  requestPasswordReset(body: ResetRequest): Promise<void>;
  confirmPasswordReset(body: ResetConfirmRequest): Promise<void>;
  changePassword(body: ChangePasswordRequest): Promise<AuthResponse>;
  deleteAccount(body: DeleteAccountRequest): Promise<void>;
}

export function createAuthApi(
  transport: ApiTransport,
  tokenSource: TokenSource,
): AuthApi {
  const sendAnonymous = createRequestSender(transport);
  const sendAuthorized = createAuthorizedSender(transport, tokenSource);
  const method = "POST";

  return {
    registerUser: async (data) =>
      zAuthResponse.parse(
        await sendAnonymous({ method, url: "/auth/register", data }),
      ),
    logInUser: async (data) =>
      zAuthResponse.parse(
        await sendAnonymous({ method, url: "/auth/login", data }),
      ),
    async requestPasswordReset(data) {
      await sendAnonymous({ method, url: "/auth/reset", data });
    },
    async confirmPasswordReset(data) {
      await sendAnonymous({ method, url: "/auth/reset/confirm", data });
    },
    changePassword: async (data) =>
      zAuthResponse.parse(
        await sendAuthorized({ method, url: "/account/password", data }),
      ),
    async deleteAccount(data) {
      await sendAuthorized({ method, url: "/account/delete", data });
    },
  };
}
