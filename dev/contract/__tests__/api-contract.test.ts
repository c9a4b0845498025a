import { describeAccess } from "./suites/access";
import { describeAccount } from "./suites/account";
import { describeAuth } from "./suites/auth";
import { describeBatch } from "./suites/batch";
import { describeDeletion } from "./suites/deletion";
import { describeIdempotency } from "./suites/idempotency";
import { describeImages } from "./suites/images";
import { describeLiveUpdates } from "./suites/live-updates";
import { describeMerge } from "./suites/merge";
import { describePasswordReset } from "./suites/password-reset";
import { describePull } from "./suites/pull";
import { describePut } from "./suites/put";
import { describeRestore } from "./suites/restore";
import { describeValidation } from "./suites/validation";
import { createContractApi } from "./support/contract-api";
import {
  startFakeTarget,
  startRealTarget,
  type Target,
} from "./support/targets";

// One file registers every suite, so that the real server starts only once.
describe.each([
  ["fake server", startFakeTarget],
  ["real server", startRealTarget],
])("%s", (_name, startTarget) => {
  let target: Target;
  const api = createContractApi(() => target);

  beforeAll(async () => {
    target = await startTarget();
  }, 180_000);
  afterAll(() => target?.stop());

  describeAuth(api);
  describePasswordReset(api);
  describeAccount(api);
  describeAccess(api);
  describePut(api);
  describeMerge(api);
  describeIdempotency(api);
  describeValidation(api);
  describeDeletion(api);
  describePull(api);
  describeBatch(api);
  describeImages(api);
  describeLiveUpdates(api);
  describeRestore(api);
});
