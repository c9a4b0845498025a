import type { ReactElement } from "react";
import { useSyncExternalStore } from "react";
import { AppRegistry } from "react-native";

import { name as appName } from "../app.json";
import { App } from "../src/app";
import { emulateAccessibilityEvents } from "./preview/accessibility-events";
import { emulateFontScale } from "./preview/font-scale";
import { createPreviewServices } from "./preview/preview-services";

const services = createPreviewServices();

function subscribeToLanguage(listener: () => void): () => void {
  window.addEventListener("languagechange", listener);
  return () => window.removeEventListener("languagechange", listener);
}

function Preview(): ReactElement {
  // A phone restarts the app when its language changes. A browser only sends an event.
  useSyncExternalStore(subscribeToLanguage, () => navigator.languages.join());
  return <App services={services} />;
}

emulateAccessibilityEvents();
emulateFontScale();
AppRegistry.registerComponent(appName, () => Preview);

// A phone has the fonts before the first layout.
void Promise.all(Array.from(document.fonts, (font) => font.load())).then(() => {
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById("root"),
  });
});
