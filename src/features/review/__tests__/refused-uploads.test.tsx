import { screen } from "@testing-library/react-native";

import { buildPatient } from "../../../../dev/fakes/row-factories";
import {
  openScreen,
  renderSignedInApp,
} from "../../../../dev/testing/render-app";
import { pressButton } from "../../auth/__tests__/form-steps";
import { editOffline, importPhoto, reconnectDevice } from "./edit-offline";

const patient = buildPatient();

/** Takes a photo offline, calls `causeRefusal`, reconnects and opens the review list. */
async function renderRefusedUpload(causeRefusal) {
  const app = await renderSignedInApp({ rows: { patients: [patient] } });
  await editOffline(app, (runtime) => importPhoto(app, runtime, patient.id));
  await causeRefusal(app);
  await reconnectDevice(app);
  await openScreen("Review");
  return app;
}

function queryButton(name: string) {
  return screen.queryByRole("button", { name });
}

describe("a photo of a patient deleted on another device", () => {
  function deletePatient({ account }) {
    account.deleteRow("patients", patient.id);
  }

  test("is visible, with no way to send it", async () => {
    await renderRefusedUpload(deletePatient);

    expect(screen.getByRole("img", { name: "Image" })).toBeOnTheScreen();
    expect(queryButton("Send again")).toBeNull();
  });

  test("can be shared, also after a restart", async () => {
    const { user, services, restartApp } =
      await renderRefusedUpload(deletePatient);
    await restartApp();
    await openScreen("Review");

    await pressButton(user, "Save or share image");

    expect(services.shareSheet.sharedFiles).toMatchObject([
      { mimeType: "image/jpeg" },
    ]);
  });

  test("stays in the list after sharing, which the user may have cancelled", async () => {
    const { user } = await renderRefusedUpload(deletePatient);

    await pressButton(user, "Save or share image");

    expect(screen.getByText("Record deleted")).toBeOnTheScreen();
  });

  test("reports a share sheet that fails to open", async () => {
    const { user, services } = await renderRefusedUpload(deletePatient);
    services.shareSheet.setFailing(true);

    await pressButton(user, "Save or share image");

    expect(screen.getByText(/Couldn’t share the image/)).toBeOnTheScreen();
  });
});

test("an upload that the server refuses can be sent again", async () => {
  const { user, account, waitUntilSynced } = await renderRefusedUpload(
    ({ server }) =>
      server.setFault({
        type: "status",
        status: 413,
        path: "/images",
        requestCount: 1,
      }),
  );

  await pressButton(user, "Send again");
  await waitUntilSynced();

  expect(account.getRows().images).toHaveLength(1);
});

describe("an upload whose file is missing", () => {
  function deleteFiles({ services }) {
    return services.fileStorage.deletePath({
      root: "documents",
      path: "images",
    });
  }

  test("can be neither sent nor shared", async () => {
    await renderRefusedUpload(deleteFiles);

    expect(screen.getByText("File missing")).toBeOnTheScreen();
    expect(queryButton("Send again")).toBeNull();
    expect(queryButton("Save or share image")).toBeNull();
  });

  test("can be discarded", async () => {
    const { user } = await renderRefusedUpload(deleteFiles);

    await pressButton(user, "Discard");
    await pressButton(user, "Discard image");

    expect(screen.getByText("Nothing to review")).toBeOnTheScreen();
  });
});
