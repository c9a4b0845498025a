import { SHARED_PATIENT_STEPS } from "../history-steps";
import { runHistory, runRandomHistories } from "../run-history";
import { createFakeServerAccount } from "../simulated-accounts";

const OPTIONS = { historyCount: 25, seed: 1, shrinksFailure: false };

/** Returns an account whose writes lack the query parameter or JSON member `omittedKey`. */
function createAccountOmittingKey(omittedKey) {
  const account = createFakeServerAccount();
  const omitKey = (key, value) => (key === omittedKey ? undefined : value);
  function httpAdapter(config) {
    const isJson = typeof config.data === "string";
    const data = isJson
      ? JSON.stringify(JSON.parse(config.data), omitKey)
      : config.data;
    const params =
      config.method === "get"
        ? config.params
        : { ...config.params, [omittedKey]: null };
    return account.transport.httpAdapter({ ...config, data, params });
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
  const createAccount = () => createAccountOmittingKey("baseValues");

  await expect(
    runRandomHistories({ ...OPTIONS, createAccount }),
  ).rejects.toThrow("edits were lost");
});

test("the oracle detects a deletion that removes an unseen edit", async () => {
  const history = runHistory(createAccountOmittingKey("since"), [
    ...SHARED_PATIENT_STEPS,
    [0, "goOffline"],
    [1, "editField"],
    [1, "syncNow"],
    [0, "deleteRecord"],
  ]);

  await expect(history).rejects.toThrow("edits were lost: edit-4");
});
