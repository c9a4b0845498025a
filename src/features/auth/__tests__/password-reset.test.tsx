import { screen } from "@testing-library/react-native";

import { renderSignedOutApp } from "../../../../dev/testing/render-app";
import { fillFields, pressButton, queryHeading } from "./form-steps";

async function openResetRequest(user) {
  await fillFields({ Email: " Ana@Example.com " });
  await pressButton(user, "Forgot password?");
}

async function renderResetRequest() {
  const app = await renderSignedOutApp();
  app.server.createAccount({ email: "ana@example.com" });
  await openResetRequest(app.user);
  return app;
}

async function renderCodeEntry() {
  const app = await renderResetRequest();
  await pressButton(app.user, "Send code");
  return { ...app, code: app.server.sentEmails[0].code };
}

async function submitCode(user, code) {
  await fillFields({ "8-digit code": code, "New password": "a new password" });
  await pressButton(user, "Save and sign in");
}

test("the code goes to the email typed on Sign in, in the app's language", async () => {
  const { server } = await renderCodeEntry();

  expect(server.sentEmails).toMatchObject([
    { recipient: "ana@example.com", language: "en" },
  ]);
});

test.each([
  [
    429,
    "Too many codes requested. Use the latest one, or try again in an hour.",
  ],
  [
    503,
    "The server can’t send email. Try later, or tell the person who runs it.",
  ],
])("status %i on the request shows %j", async (status, expectedMessage) => {
  const { user, server } = await renderResetRequest();
  server.setFault({ type: "status", status });

  await pressButton(user, "Send code");

  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
});

test("a code pasted with spaces signs in", async () => {
  const { user, code } = await renderCodeEntry();

  await submitCode(user, ` ${code.slice(0, 4)} ${code.slice(4)}\n`);

  expect(queryHeading("Patients")).toBeVisible();
});

test("a code of seven digits shows a format error", async () => {
  const { user } = await renderCodeEntry();

  await submitCode(user, "1234567");

  expect(screen.getByRole("alert")).toHaveTextContent(
    "Enter the 8 digits from the email.",
  );
});

test("a new code replaces the first one", async () => {
  const { user, code: firstCode } = await renderCodeEntry();
  await pressButton(user, "Send a new code");

  await submitCode(user, firstCode);

  expect(
    screen.getByText(
      "This code is wrong or has expired. Check it, or ask for a new one.",
    ),
  ).toBeVisible();
});

test("a code can be entered after a restart, without a second email", async () => {
  const { user, code, restartApp } = await renderCodeEntry();
  await restartApp();
  await openResetRequest(user);

  await pressButton(user, "I already have a code");
  await submitCode(user, code);

  expect(queryHeading("Patients")).toBeVisible();
});

test("Retry signs in when the connection dropped after the code was used", async () => {
  const { user, server, code } = await renderCodeEntry();
  server.setFault({
    type: "network-error",
    path: "/auth/login",
    requestCount: 1,
  });
  await submitCode(user, code);

  await pressButton(user, "Retry");

  expect(queryHeading("Patients")).toBeVisible();
});
