import axios, { type AxiosAdapter, type AxiosInstance } from "axios";

import type {
  AuthResponse,
  BatchPut,
  BatchResponse,
  LoginRequest,
} from "../../src/core/api/generated/types.gen";
import { EMPTY_VALUES } from "../../src/core/records/empty-values";
import { buildProfile } from "../fakes/row-factories";
import { createNodeTransport } from "../runner/node-transport";
import type { DemoImage } from "./build-images";
import { buildPatientRecords } from "./build-patient-records";
import { DEMO_CREDENTIALS } from "./demo-credentials";
import { buildDemoListItems } from "./demo-lists";
import { DEMO_PATIENTS, DEMO_PROFILE } from "./demo-practice";
import type { DemoRow } from "./demo-rows";
import { renderJpeg } from "./illustrations/render-jpeg";

const MAX_BATCH_WRITE_COUNT = 200;

interface SeedOptions {
  readonly baseUrl: string;
  readonly credentials?: LoginRequest;
  readonly httpAdapter?: AxiosAdapter;
}

/** Returns null when the account exists and its password was changed. */
async function registerOrLogIn(
  client: AxiosInstance,
  credentials: LoginRequest,
): Promise<AuthResponse | null> {
  const registration = await client.post("/auth/register", credentials, {
    validateStatus: (status) => status === 200 || status === 409,
  });
  if (registration.status === 200) return registration.data;
  const login = await client.post("/auth/login", credentials, {
    validateStatus: (status) => [200, 401, 429].includes(status),
  });
  return login.status === 200 ? login.data : null;
}

export async function putRows(
  client: AxiosInstance,
  rows: readonly DemoRow[],
): Promise<void> {
  const pendingWrites = rows.map(({ collection, row }): BatchPut => ({
    method: "put",
    collection,
    id: row.id,
    idempotencyKey: `demo-${row.id}`,
    body: {
      ...row,
      baseValues: collection === "images" ? EMPTY_VALUES.images : {},
    },
  }));
  while (pendingWrites.length > 0) {
    const writes = pendingWrites.splice(0, MAX_BATCH_WRITE_COUNT);
    const { data } = await client.post<BatchResponse>("/sync", { writes });
    const refusal = data.results.find(
      ({ status }) => !isStoredOrDeleted(status),
    );
    if (refusal) {
      throw new Error(
        `demo row was refused with status ${refusal.status}: ${refusal.detail}`,
      );
    }
  }
}

/** 410 means that the account's user deleted the record after an earlier seed. */
function isStoredOrDeleted(status: number): boolean {
  return status === 200 || status === 410;
}

async function uploadImage(
  client: AxiosInstance,
  { row, svg }: DemoImage,
): Promise<void> {
  const bytes = new Uint8Array(await renderJpeg(svg));
  const form = new FormData();
  form.append("id", row.id);
  form.append("patientId", row.patientId);
  if (row.sessionId) form.append("sessionId", row.sessionId);
  form.append("takenAt", row.takenAt);
  form.append(
    "file",
    new Blob([bytes], { type: "image/jpeg" }),
    row.storageKey,
  );
  await client.post("/images", form, { validateStatus: isStoredOrDeleted });
}

/**
 * Creates the account and its records. Running it again completes an
 * interrupted seed, and keeps whatever was edited or deleted since.
 */
export async function seedDemoAccount({
  baseUrl,
  credentials = DEMO_CREDENTIALS,
  httpAdapter = createNodeTransport(baseUrl).httpAdapter,
}: SeedOptions): Promise<void> {
  const client = axios.create({ baseURL: baseUrl, adapter: httpAdapter });
  const auth = await registerOrLogIn(client, credentials);
  if (!auth) return;
  client.defaults.headers.common.Authorization = `Bearer ${auth.token}`;

  const patientRecords = DEMO_PATIENTS.map(buildPatientRecords);
  await putRows(client, [
    {
      collection: "profiles",
      row: buildProfile({ ...DEMO_PROFILE, id: auth.user.id }),
    },
    ...buildDemoListItems().map((row): DemoRow => ({
      collection: "list-items",
      row,
    })),
    ...patientRecords.flatMap(({ rows }) => rows),
  ]);

  const images = patientRecords.flatMap((records) => records.images);
  for (const image of images) await uploadImage(client, image);
  await putRows(
    client,
    images.map(({ row }) => ({ collection: "images", row })),
  );
}
