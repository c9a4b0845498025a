import axios, { type AxiosAdapter, type AxiosInstance } from "axios";

import type {
  AuthResponse,
  LoginRequest,
} from "../../src/core/api/generated/types.gen";
import { buildProfile } from "../fakes/row-factories";
import { createNodeTransport } from "../runner/node-transport";
import type { DemoImage } from "./build-images";
import { buildPatientRecords } from "./build-patient-records";
import { DEMO_CREDENTIALS } from "./demo-credentials";
import { DEMO_LIST_ITEMS } from "./demo-lists";
import { DEMO_PATIENTS, DEMO_PROFILE } from "./demo-practice";
import type { DemoRow } from "./demo-rows";
import { renderJpeg } from "./illustrations/render-jpeg";
import { isExpectedStatus, putRows } from "./put-rows";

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
  await client.post("/images", form, { validateStatus: isExpectedStatus });
}

/**
 * Creates the account and its records. Running it again completes an
 * interrupted seed and makes the dates relative to today. A record that was
 * edited or deleted since stays as it is.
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
    ...DEMO_LIST_ITEMS.map((row): DemoRow => ({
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
