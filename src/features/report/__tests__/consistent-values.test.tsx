import { screen } from "@testing-library/react-native";

import { openScreen } from "../../../../dev/testing/render-app";
import { extractText } from "./build-test-report";
import { renderReportApp } from "./render-report-app";

test("the card, the chart and the report show the same numbers", async () => {
  const { patientId, cycleId, sessionId, pressButton, readEmailedHtml } =
    await renderReportApp({
      sessions: [{ pre: { angleDeg: 80 }, post: { angleDeg: 79 } }],
    });

  await pressButton("Email report");
  const reportText = extractText(readEmailedHtml());
  expect(reportText).toContain("80° 79° ↓ -1.3% Worsened");
  expect(reportText).toContain("80° to 79° in 1 session");

  await openScreen("CycleDetail", { patientId, cycleId });
  expect(
    screen.getByRole("img", { name: /80° to 79° in 1 session/ }),
  ).toBeVisible();

  await openScreen("Rebalancing", {
    patientId,
    sessionId,
    initialTab: "compare",
  });
  expect(screen.getByLabelText("Compensation angle")).toHaveTextContent(
    /-1\.3%.*Worsened.*80°.*79°/,
  );
});
