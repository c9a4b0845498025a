import { fireEvent, screen, within } from "@testing-library/react-native";

import { buildListItem } from "../../../../dev/fakes/row-factories";
import { applyExternalChange } from "../../../../dev/testing/advance-time";
import { getButton } from "../../../../dev/testing/queries";
import {
  openScreen,
  renderSignedInApp,
} from "../../../../dev/testing/render-app";
import type { SignedInOptions } from "../../../../dev/testing/signed-in-environment";
import type { TestUser } from "../../../../dev/testing/test-user";

export function buildBodyAreas(...names: string[]) {
  return names.map((name, index) =>
    buildListItem({ name, order: (index + 1) * 1024 }),
  );
}

export async function renderBodyAreas(rows: SignedInOptions["rows"] = {}) {
  const app = await renderSignedInApp({ rows });
  await openScreen("Lists", { kind: "bodyArea" });
  return app;
}

export function getListedNames() {
  return screen
    .queryAllByHintText("Edit body area")
    .map((row) => within(row).getByText(/./).props.children);
}

export async function submitName(user: TestUser, name: string) {
  await user.paste(screen.getByLabelText("Name"), name);
  await user.press(getButton("Save"));
}

export function performAccessibilityAction(name: string, actionName: string) {
  return applyExternalChange(() =>
    fireEvent(getButton(name), "accessibilityAction", {
      nativeEvent: { actionName },
    }),
  );
}
