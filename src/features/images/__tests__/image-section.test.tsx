import { screen } from "@testing-library/react-native";

import { applyExternalChange } from "../../../../dev/testing/advance-time";
import { getButton } from "../../../../dev/testing/queries";
import { openScreen } from "../../../../dev/testing/render-app";
import {
  buildDatedImage,
  buildSessionImage,
  cycle,
  patient,
  patientId,
  pressButtons,
  renderSession,
  renderWithPatient,
} from "./render-images";

function renderOfflineSession(images = [buildSessionImage()]) {
  return renderSession({
    rows: { images },
    prepareDevice: ({ networkStatus }) => networkStatus.setOnline(false),
  });
}

describe("a thumbnail", () => {
  test("shows a pending upload", async () => {
    const { user } = await renderOfflineSession([]);

    await pressButtons(user, "Add image", "Take photo");

    expect(
      getButton("Image of 5 Jan 2027 · Waiting to upload"),
    ).toBeOnTheScreen();
  });

  test("shows a failed upload", async () => {
    const { user, server, waitUntilSynced } = await renderSession();
    server.setFault({ type: "status", status: 500, path: "/images" });

    await pressButtons(user, "Add image", "Take photo");
    await waitUntilSynced();

    expect(getButton("Image of 5 Jan 2027 · Upload failed")).toBeOnTheScreen();
  });

  test("shows a download in progress", async () => {
    await renderSession({
      rows: { images: [buildSessionImage()] },
      prepareDevice: ({ apiTransport }) =>
        apiTransport.setFault({ type: "no-response", path: "/images" }),
    });

    expect(getButton("Image of 5 Jan 2027 · Downloading")).toBeOnTheScreen();
  });

  test("is a placeholder until the connection returns", async () => {
    const { services, waitUntilSynced } = await renderOfflineSession();
    expect(getButton(/Not on this device yet$/)).toBeOnTheScreen();

    await applyExternalChange(() => services.networkStatus.setOnline(true));
    await waitUntilSynced();

    expect(getButton("Image of 5 Jan 2027")).toBeOnTheScreen();
  });
});

test("a cycle shows the images of its sessions only", async () => {
  const images = [buildSessionImage(), buildDatedImage("2026-06-30")];
  await renderWithPatient({ rows: { images } });

  await openScreen("CycleDetail", { patientId, cycleId: cycle.id });

  expect(getButton(/^Image of/)).toHaveAccessibleName("Image of 5 Jan 2027");
});

test("See all groups the patient's images by date", async () => {
  const images = [
    buildDatedImage("2026-06-30"),
    buildSessionImage(),
    buildSessionImage(),
  ];
  const { user } = await renderWithPatient({ rows: { images } });
  await openScreen("PatientDetail", { patientId });

  await user.press(getButton("See all 3"));

  const headings = screen.getAllByRole("heading", { name: /\d{4}$/ });
  expect(headings.map(({ props }) => props.children)).toEqual([
    "5 Jan 2027",
    "30 Jun 2026",
  ]);
});

test("the gallery of 300 images downloads only the first rows", async () => {
  const images = Array.from({ length: 300 }, () =>
    buildSessionImage({ width: 8, height: 8 }),
  );
  const { server } = await renderWithPatient({ rows: { images } });

  await openScreen("PatientImages", { patientId });

  const downloads = server.requests.filter(({ path }) =>
    path.startsWith("/images"),
  );
  expect(downloads.length).toBeGreaterThan(0);
  expect(downloads.length).toBeLessThan(60);
});

describe("the photo consent reminder", () => {
  function renderWithConsent(photoConsent: typeof patient.photoConsent) {
    return renderSession({
      rows: { patients: [{ ...patient, photoConsent }] },
    });
  }

  test("mentions a missing consent and blocks nothing", async () => {
    await renderWithConsent(null);

    expect(screen.getByText(/^Consent to photos isn’t/)).toBeOnTheScreen();
    expect(getButton("Add image")).toBeEnabled();
  });

  test("dates a withdrawn consent", async () => {
    await renderWithConsent({
      givenOn: "2026-03-02",
      withdrawnOn: "2026-12-18",
    });

    expect(screen.getByText(/withdrawn on 18 Dec 2026/)).toBeOnTheScreen();
  });

  test("is absent while the consent holds", async () => {
    await renderWithConsent({ givenOn: "2026-03-02", withdrawnOn: null });

    expect(screen.queryByText(/consent/i)).toBeNull();
  });
});
