import { fireEvent, screen } from "@testing-library/react-native";

import { applyExternalChange } from "../../../../dev/testing/advance-time";
import { renderSignedOutApp } from "../../../../dev/testing/render-app";
import {
  fillFields,
  pressButton,
  queryHeading,
  submitSignIn,
} from "./form-steps";

const ANA = { email: "ana@example.com", password: "correct-password" };

async function renderWithAccount() {
  const app = await renderSignedOutApp();
  app.server.createAccount(ANA);
  return app;
}

describe("sign-in", () => {
  test("an email with spaces and capitals opens the same account", async () => {
    const { user } = await renderWithAccount();

    await submitSignIn(user, { ...ANA, email: " Ana@Example.com " });

    await user.press(screen.getByRole("tab", { name: "Settings" }));
    expect(screen.getByText("ana@example.com")).toBeVisible();
  });

  test("the keyboard's Go key submits the form", async () => {
    await renderWithAccount();
    await fillFields({ Email: ANA.email, Password: ANA.password });

    await applyExternalChange(() =>
      fireEvent(screen.getByLabelText("Password"), "submitEditing"),
    );

    expect(queryHeading("Patients")).toBeVisible();
  });

  test("a double tap sends one request", async () => {
    const { user, server } = await renderWithAccount();
    await fillFields({ Email: ANA.email, Password: "wrong-password" });

    await user.pressTwice(screen.getByRole("button", { name: "Sign in" }));

    expect(server.requests.map(({ path }) => path)).toEqual(["/auth/login"]);
  });

  test("a malformed email is refused without a request", async () => {
    const { user, server } = await renderWithAccount();

    await submitSignIn(user, { ...ANA, email: "ana@example" });

    expect(screen.getByRole("alert")).toHaveTextContent(
      "Enter an email address, such as name@example.com.",
    );
    expect(server.requests).toEqual([]);
  });

  test("a wrong password shows an inline refusal and keeps the email", async () => {
    const { user } = await renderWithAccount();

    await submitSignIn(user, { ...ANA, password: "wrong-password" });

    expect(screen.getByRole("alert")).toHaveTextContent(
      "The email or the password is wrong.",
    );
    expect(screen.getByLabelText("Email")).toHaveDisplayValue(
      "ana@example.com",
    );
  });

  test.each([
    [{ type: "network-error" }, "Can't reach server"],
    [{ type: "status", status: 500 }, "Can't reach server"],
    [
      { type: "status", status: 429 },
      "Too many attempts. Try again in 15 minutes.",
    ],
  ])("the fault %j shows %j", async (fault, expectedMessage) => {
    const { user, server } = await renderWithAccount();
    server.setFault(fault);

    await submitSignIn(user, ANA);

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  });

  test("Retry signs in once the server answers", async () => {
    const { user, server } = await renderWithAccount();
    server.setFault({ type: "network-error", requestCount: 1 });
    await submitSignIn(user, ANA);

    await pressButton(user, "Retry");

    expect(queryHeading("Patients")).toBeVisible();
  });
});

describe("registration", () => {
  async function submitRegistration(user, { email, password }) {
    await pressButton(user, "Create an account");
    await fillFields({ Email: email, Password: password });
    await pressButton(user, "Create account");
  }

  test("a new account opens on the empty patient list", async () => {
    const { user, server } = await renderSignedOutApp();

    await submitRegistration(user, { ...ANA, email: " Ana@Example.com " });

    expect(await screen.findByText("No patients yet")).toBeVisible();
    expect(server.hasAccount("ana@example.com")).toBe(true);
  });

  test("a used email shows an inline refusal", async () => {
    const { user } = await renderWithAccount();

    await submitRegistration(user, ANA);

    expect(screen.getByRole("alert")).toHaveTextContent(
      "This email already has an account. Sign in instead.",
    );
  });

  test.each([
    [7, "Use at least 8 characters."],
    [129, "Use at most 128 characters."],
  ])(
    "a password of %i characters shows %j",
    async (length, expectedMessage) => {
      const { user } = await renderSignedOutApp();

      await submitRegistration(user, { ...ANA, password: "x".repeat(length) });

      expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
    },
  );
});
