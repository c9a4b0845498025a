// Hermes lacks `crypto.getRandomValues`, which uuid needs.
import "react-native-get-random-values";

import { createElement } from "react";
import { AppRegistry } from "react-native";

import { name as appName } from "./app.json";
import { App } from "./src/app";
import { createNativeServices } from "./src/native/native-services";

// Android remounts the root when it recreates the activity. The services outlive that.
const services = createNativeServices();

function Root() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => Root);
