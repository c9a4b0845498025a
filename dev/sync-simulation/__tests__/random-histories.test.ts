import { runRandomHistories } from "../run-history";
import { createFakeServerAccount } from "../simulated-accounts";

const OPTIONS = { historyCount: 25, seed: 1, shrinksFailure: false };

/** Returns an account whose server receives each JSON body through `replaceValue`. */
function createAccountWithAlteredRequests(replaceValue) {
  const account = createFakeServerAccount();
  function httpAdapter(config) {
    const isJson = typeof config.data === "string";
    const data = isJson
      ? JSON.stringify(JSON.parse(config.data), replaceValue)
      : config.data;
    return account.transport.httpAdapter({ ...config, data });
  }
  return { ...account, transport: { ...account.transport, httpAdapter } };
}

test("three devices converge and lose no edit", async () => {
  const statistics = await runRandomHistories({
    ...OPTIONS,
    createAccount: createFakeServerAccount,
  });

  expect(statistics.savedEditCount).toBeGreaterThan(250);
});

test("the oracle detects a merge that lets the newer row replace the older", async () => {
  const createAccount = () =>
    createAccountWithAlteredRequests((key, value) =>
      key === "baseValues" ? undefined : value,
    );

  await expect(
    runRandomHistories({ ...OPTIONS, createAccount }),
  ).rejects.toThrow("edits were lost");
});
