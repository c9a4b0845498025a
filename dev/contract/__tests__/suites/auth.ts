import {
  generateEmail,
  PASSWORD,
  TIMESTAMP,
  type ContractApi,
} from "../support/contract-api";

export function describeAuth(api: ContractApi) {
  const registerUser = (email: string, password: string) =>
    api.createClient().post("/auth/register", { email, password });

  describe("registration and sign-in", () => {
    test("registering returns a token and the user", async () => {
      const email = generateEmail();

      const response = await registerUser(email, PASSWORD);

      expect(response.status).toBe(200);
      expect(response.data).toEqual({
        token: expect.any(String),
        user: { id: expect.any(String), email, createdAt: TIMESTAMP },
      });
    });

    test("registering a used email in other letter case returns 409", async () => {
      const { user } = await api.connectDevice();

      expect(
        (await registerUser(user.email.toUpperCase(), PASSWORD)).status,
      ).toBe(409);
    });

    test.each([
      ["an email without a domain", "email", "therapist", PASSWORD],
      ["a password of 7 characters", "password", "a@example.com", "1234567"],
      [
        "a password of 129 characters",
        "password",
        "a@example.com",
        "a".repeat(129),
      ],
    ])(
      "registering with %s returns 422",
      async (_title, field, email, password) => {
        const response = await registerUser(email, password);

        expect(response.status).toBe(422);
        expect(response.data.detail[0].loc).toEqual(["body", field]);
      },
    );

    test("signing in ignores the email's case and surrounding spaces", async () => {
      const { user } = await api.connectDevice();

      const response = await api.logInUser(
        ` ${user.email.toUpperCase()} `,
        PASSWORD,
      );

      expect(response.data.user).toEqual(user);
    });

    test("a wrong password and an unknown email get the same 401", async () => {
      const { user } = await api.connectDevice();

      const wrongPassword = await api.logInUser(user.email, "wrong");
      const unknownEmail = await api.logInUser(generateEmail(), PASSWORD);

      expect([wrongPassword.status, unknownEmail.status]).toEqual([401, 401]);
      expect(unknownEmail.data).toEqual(wrongPassword.data);
    });

    test("after 10 failed sign-ins even the right password gets 429", async () => {
      const { email } = await api.registerAccount();
      for (let attemptCount = 0; attemptCount < 10; attemptCount += 1) {
        expect((await api.logInUser(email, "wrong")).status).toBe(401);
      }

      expect((await api.logInUser(email, PASSWORD)).status).toBe(429);
    });
  });
}
