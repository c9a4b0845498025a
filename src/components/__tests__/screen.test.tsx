import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { FlashList } from "@shopify/flash-list";
import { screen } from "@testing-library/react-native";
import { useState } from "react";

import { buildPatient } from "../../../dev/fakes/row-factories";
import { renderComponent } from "../../../dev/testing/render-component";
import { useAutosaveText } from "../../core/records/use-autosave-field";
import { Button } from "../button";
import { ListRow } from "../list-row";
import { SaveIndicator } from "../save-indicator";
import { Screen } from "../screen";
import { ScrollScreen } from "../scroll-screen";
import { SwitchRow } from "../switch-row";
import { TextField } from "../text-field";
import { useDiscardGuard } from "../use-discard-guard";

const Stack = createNativeStackNavigator();
const patient = buildPatient();

function MenuScreen({ navigation }) {
  return (
    <Screen title="Menu">
      <FlashList
        data={["Form", "Autosave"]}
        renderItem={({ item }) => (
          <ListRow title={item} onPress={() => navigation.navigate(item)} />
        )}
      />
    </Screen>
  );
}

function FormScreen({ navigation }) {
  const [isOn, setIsOn] = useState(false);
  const { discardSheet, allowExit } = useDiscardGuard(isOn);
  function saveForm() {
    allowExit();
    navigation.goBack();
  }
  return (
    <ScrollScreen
      title="Form"
      footer={<Button label="Save" onPress={saveForm} />}
    >
      <SwitchRow label="Consent" isOn={isOn} onChange={setIsOn} />
      {discardSheet}
    </ScrollScreen>
  );
}

function AutosaveScreen() {
  const field = useAutosaveText(
    { collection: "patients", id: patient.id },
    "notes",
  );
  return (
    <ScrollScreen title="Autosave" headerAction={<SaveIndicator />}>
      <TextField label="Notes" {...field} />
    </ScrollScreen>
  );
}

async function renderStackAt(name) {
  const environment = await renderComponent(
    <Stack.Navigator>
      <Stack.Screen name="Menu" component={MenuScreen} />
      <Stack.Screen name="Form" component={FormScreen} />
      <Stack.Screen name="Autosave" component={AutosaveScreen} />
    </Stack.Navigator>,
    { rows: { patients: [patient] } },
  );
  await environment.user.press(screen.getByRole("button", { name }));
  return environment;
}

async function renderChangedForm() {
  const { user } = await renderStackAt("Form");
  await user.press(screen.getByRole("switch", { name: "Consent" }));
  return user;
}

async function renderFailedSave() {
  const { user, services } = await renderStackAt("Autosave");
  services.keyValueStorage.setWritesFailing(true);
  await user.paste(screen.getByLabelText("Notes"), "Sleeps better");
  return { user, services };
}

describe("leaving a form", () => {
  test("an unchanged form closes without a question", async () => {
    const { user } = await renderStackAt("Form");

    await user.goBack();

    expect(screen.getByRole("heading", { name: "Menu" })).toBeVisible();
  });

  test("Keep editing keeps the changes", async () => {
    const user = await renderChangedForm();

    await user.goBack();
    await user.press(screen.getByRole("button", { name: "Keep editing" }));

    expect(screen.getByRole("switch", { name: "Consent" })).toBeChecked();
  });

  test("Discard changes closes the form", async () => {
    const user = await renderChangedForm();

    await user.goBack();
    await user.press(screen.getByRole("button", { name: "Discard changes" }));

    expect(screen.getByRole("heading", { name: "Menu" })).toBeVisible();
  });

  test("a saved form closes without a question", async () => {
    const user = await renderChangedForm();

    await user.press(screen.getByRole("button", { name: "Save" }));

    expect(screen.getByRole("heading", { name: "Menu" })).toBeVisible();
  });
});

describe("a failed storage write", () => {
  test("the header says that the change is not saved", async () => {
    await renderFailedSave();

    expect(await screen.findByText("Not saved")).toBeVisible();
  });

  test("Retry in the banner saves the change", async () => {
    const { user, services } = await renderFailedSave();
    const retryButton = await screen.findByRole("button", { name: "Retry" });
    services.keyValueStorage.setWritesFailing(false);

    await user.press(retryButton);

    expect(screen.getByText("Saved")).toBeVisible();
  });
});
