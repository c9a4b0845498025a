import { createFakeServer } from "../../dev/fake-server/fake-server";
import { encodeGreyJpeg } from "../../dev/fake-server/jpeg";
import { createFakeServices } from "../../dev/fakes/fake-services";
import { installFakeTimers } from "../core/__tests__/test-practice";
import { createAppRuntime } from "../core/app-runtime";
import { EMPTY_VALUES } from "../core/records/empty-values";
import { flattenFields } from "../core/records/fields";
import { buildIndexEntry } from "../core/records/patient-index";
import {
  getRebalancingRecordId,
  getStandardListItemId,
} from "../core/records/record-ids";
import { ACCOUNT_SCOPE } from "../core/records/record-types";
import { LOCK_SETTING } from "../features/privacy/store/lock-preference";
import { LANGUAGE_OVERRIDE } from "../i18n/locale-provider";
import version1 from "./stored-formats/version-1.json";

// Installed apps hold these values. When a test here fails, add a migration; never edit a snapshot.
describe.each([[1, version1]])(
  "the storage of format version %i",
  (_, snapshot) => {
    async function launchOffline() {
      installFakeTimers();
      jest.setSystemTime(new Date("2027-02-01T10:00:00Z"));
      const server = createFakeServer();
      const account = server.createAccount();
      const services = createFakeServices({ server });
      await services.keyValueStorage.setMany(snapshot.values);
      await services.tokenStorage.writeToken(account.token);
      for (const path of snapshot.filePaths) {
        services.fileStorage.writeFile(
          { root: "documents", path },
          encodeGreyJpeg({ width: 48, height: 64 }),
        );
      }
      services.networkStatus.setOnline(false);
      const runtime = createAppRuntime(services);
      await runtime.start();
      const user = runtime.getUserRuntime();
      const index = user.records.indexStore.getState();
      const { id } = index.find(({ lastName }) => lastName === "Costa");
      const view = await user.records.readView(id);
      const accountView = user.records.getView(ACCOUNT_SCOPE);
      return { account, services, runtime, user, index, view, accountView };
    }

    test("lists the patients, without the one whose deletion is unsent", async () => {
      const { index } = await launchOffline();

      expect(index.map(({ lastName }) => lastName).sort()).toEqual([
        "Costa",
        "Vasseur",
      ]);
    });

    test("has index entries equal to those that the app builds", async () => {
      const { user, index } = await launchOffline();

      const views = await Promise.all(
        index.map(({ id }) => user.records.readView(id)),
      );

      expect(index).toEqual(views.map(buildIndexEntry));
    });

    test("shows the cached rows with the unsent edits applied", async () => {
      const { view } = await launchOffline();

      expect(view).toMatchObject({
        patients: [
          { birthDate: "1984-03-01", history: { surgery: "Left knee" } },
        ],
        cycles: [{ startDate: "2027-01-04" }],
        sessions: [{ date: "2027-01-05", notes: "Unsent note" }],
        "rebalancing-records": [
          { phase: "pre", nrs: 8 },
          { phase: "post", nrs: 4 },
        ],
        images: [{ view: null }, { view: "back" }],
      });
    });

    test.each(Object.entries(EMPTY_VALUES))(
      "has every field of %s",
      async (collection, emptyValues) => {
        const { view, accountView } = await launchOffline();

        const [row] = [...view[collection], ...accountView[collection]];

        expect(Object.keys(flattenFields(row))).toEqual(
          expect.arrayContaining(Object.keys(flattenFields(emptyValues))),
        );
      },
    );

    test("has the ids that the app derives", async () => {
      const { view, accountView } = await launchOffline();

      expect(view["rebalancing-records"][0].id).toBe(
        getRebalancingRecordId(view.sessions[0].id, "pre"),
      );
      expect(accountView["list-items"][0].id).toBe(
        getStandardListItemId("bodyArea:lumbar"),
      );
    });

    test("lists the review items with their content", async () => {
      const { user } = await launchOffline();

      expect(user.records.reviewStore.getState()).toMatchObject([
        {
          type: "refused-edit",
          reason: "deleted",
          values: { notes: "Refused note" },
        },
        { type: "refused-upload", reason: "deleted" },
        { type: "refused-deletion", patientName: { lastName: "Vasseur" } },
        {
          type: "conflict",
          fields: [
            { currentValue: "Phone note", discardedValue: "Tablet note" },
          ],
        },
      ]);
    });

    test("keeps the language and the app lock", async () => {
      const { runtime, user } = await launchOffline();

      expect(runtime.devicePreferences.getValue(LANGUAGE_OVERRIDE)).toBe("it");
      expect(user.preferences.getValue(LOCK_SETTING)).toBe("enabled");
    });

    test("syncs its cached rows, unsent edits, deletion and photo to an empty server", async () => {
      const { account, services, user } = await launchOffline();

      services.networkStatus.setOnline(true);
      await user.sync.syncNow();

      expect(account.getRows()).toMatchObject({
        patients: [{ lastName: "Costa" }, { lastName: "Vasseur" }],
        sessions: [{ notes: "Unsent note" }],
        rebalancingRecords: [{ nrs: 8 }, { nrs: 4 }],
        images: [{ view: null }, { view: "back" }],
      });
    });
  },
);
