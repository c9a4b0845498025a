import { screen } from "@testing-library/react-native";

import { advanceTime } from "../../../dev/testing/advance-time";
import {
  openScreen,
  renderSignedInApp,
  renderSignedOutApp,
} from "../../../dev/testing/render-app";
import { buildCycleRows } from "../../features/rebalancing/__tests__/build-cycle-rows";
import { extractText } from "../../features/report/__tests__/build-test-report";

function buildDeviceOptions(languageTag) {
  return {
    prepareDevice: ({ deviceLocale }) =>
      deviceLocale.setLanguageTags([languageTag]),
  };
}

/** The account has one session, on 5 December 2026. */
async function renderFrenchApp() {
  const { patientId, rows } = buildCycleRows([
    { pre: { angleDeg: 62.5 }, post: { angleDeg: 75 } },
  ]);
  const app = await renderSignedInApp({ rows, ...buildDeviceOptions("fr-FR") });
  return { ...app, patientId, sessionId: rows.sessions[0].id };
}

async function renderAppWithItalianOverride() {
  const app = await renderSignedInApp(buildDeviceOptions("fr-FR"));
  await openScreen("Language");
  await app.user.press(screen.getByRole("radio", { name: "Italiano" }));
  return app;
}

test.each([
  ["it-IT", "Password dimenticata?"],
  ["fr-CA", "Mot de passe oublié ?"],
  ["es-ES", "¿Has olvidado la contraseña?"],
  ["es-MX", "¿Has olvidado la contraseña?"],
  ["pt-BR", "Esqueceu a senha?"],
  ["pt-PT", "Esqueceu a senha?"],
  ["de-DE", "Forgot password?"],
])("a device set to %s shows %j", async (languageTag, expected) => {
  await renderSignedOutApp(buildDeviceOptions(languageTag));

  expect(screen.getByText(expected)).toBeVisible();
});

test("a language chosen in Settings applies at once", async () => {
  await renderAppWithItalianOverride();

  expect(screen.getByText("Come il dispositivo")).toBeVisible();
});

test("a language chosen in Settings still applies after a restart", async () => {
  const { restartApp } = await renderAppWithItalianOverride();

  await restartApp();

  expect(await screen.findByText("Non ci sono ancora pazienti")).toBeVisible();
});

test("removing the override restores the device's language", async () => {
  const { user } = await renderAppWithItalianOverride();

  await user.press(screen.getByRole("radio", { name: /Come il dispositivo/ }));

  expect(screen.getByText("Celle de l’appareil")).toBeVisible();
});

test("a screen formats dates for the locale", async () => {
  await renderFrenchApp();

  expect(await screen.findByText("5 déc. 2026")).toBeVisible();
});

test("a screen formats decimals for the locale", async () => {
  const { patientId, sessionId } = await renderFrenchApp();

  await openScreen("Rebalancing", {
    patientId,
    sessionId,
    initialTab: "compare",
  });

  expect(screen.getByLabelText("Angle de compensation")).toHaveTextContent(
    /20,0 %.*62,5°/,
  );
});

test("the report formats dates and decimals for the locale", async () => {
  const { patientId, services, user } = await renderFrenchApp();
  await openScreen("PatientDetail", { patientId });

  await user.press(screen.getByRole("button", { name: "Envoyer le bilan" }));
  await advanceTime(500);

  const [{ attachment }] = services.mailComposer.drafts;
  const reportText = extractText(attachment.bytes.toString());
  expect(reportText).toContain("Établi le 9 janv. 2027");
  expect(reportText).toContain("62,5° 75° ↑ 20,0 % Amélioration");
});
