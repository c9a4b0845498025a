import { screen } from "@testing-library/react-native";

import { applyExternalChange } from "../../dev/testing/advance-time";
import {
  openScreen,
  renderSignedInApp,
  renderSignedOutApp,
} from "../../dev/testing/render-app";

const OFFLINE_MESSAGE = "Offline – changes will sync";

function renderAppWithUnreadableStorage() {
  return renderSignedInApp({
    prepareDevice: ({ keyValueStorage }) =>
      keyValueStorage.setReadsFailing(true),
  });
}

function disconnectDevice({ networkStatus }) {
  networkStatus.setOnline(false);
}

describe("start-up", () => {
  test("a signed-out device opens on Sign in", async () => {
    await renderSignedOutApp();

    expect(screen.getByRole("heading", { name: "Sign in" })).toBeVisible();
  });

  test("a signed-in device opens on Patients after an offline restart", async () => {
    const { services, restartApp } = await renderSignedInApp();
    await applyExternalChange(() => disconnectDevice(services));

    await restartApp();

    expect(screen.getByRole("heading", { name: "Patients" })).toBeVisible();
  });

  test("only the launch screen shows until the token has been read", async () => {
    await renderSignedInApp({
      prepareDevice: ({ tokenStorage }) =>
        jest
          .spyOn(tokenStorage, "readToken")
          .mockReturnValue(new Promise(() => {})),
    });

    expect(screen.getByTestId("launch-screen")).toBeVisible();
    expect(screen.queryByRole("heading")).toBeNull();
  });

  test("a failed read shows an error and no other screen", async () => {
    await renderAppWithUnreadableStorage();

    expect(screen.getByRole("heading")).toHaveTextContent(
      "Couldn’t open your records",
    );
  });

  test("Retry after a failed read opens Patients", async () => {
    const { user, services } = await renderAppWithUnreadableStorage();
    services.keyValueStorage.setReadsFailing(false);

    await user.press(screen.getByRole("button", { name: "Retry" }));

    expect(screen.getByRole("heading", { name: "Patients" })).toBeVisible();
  });
});

describe("the offline banner", () => {
  test("appears when the connection drops", async () => {
    const { services } = await renderSignedInApp();

    await applyExternalChange(() => disconnectDevice(services));

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeVisible();
  });

  test("follows the user to another screen", async () => {
    await renderSignedInApp({ prepareDevice: disconnectDevice });

    await openScreen("Tabs", { screen: "Activity" });

    expect(screen.getByRole("heading", { name: "Activity" })).toBeVisible();
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeVisible();
  });

  test("clears when the connection returns", async () => {
    const { services, waitUntilSynced } = await renderSignedInApp({
      prepareDevice: disconnectDevice,
    });

    await applyExternalChange(() => services.networkStatus.setOnline(true));
    await waitUntilSynced();

    expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
  });
});

test("pressing a tab opens its screen", async () => {
  const { user } = await renderSignedInApp();

  await user.press(screen.getByRole("tab", { name: "Settings" }));

  expect(screen.getByRole("tab", { name: "Settings" })).toBeSelected();
  expect(screen.getByRole("heading", { name: "Settings" })).toBeVisible();
});

test("an expired token returns to Sign in", async () => {
  const { server, restartApp } = await renderSignedInApp();
  await applyExternalChange(server.expireTokens);

  await restartApp();

  expect(await screen.findByRole("heading", { name: "Sign in" })).toBeVisible();
});
