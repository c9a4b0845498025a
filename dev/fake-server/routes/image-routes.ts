import { zImageUpload } from "../../../src/core/api/generated/zod.gen";
import type { ImageSize } from "../../../src/core/services/media-services";
import { authenticateRequest } from "../accounts";
import {
  createJsonResponse,
  HttpError,
  type HttpRequest,
  type HttpResponse,
} from "../http";
import { readJpegSize } from "../jpeg";
import {
  assertValidParent,
  findWritableRow,
  logWrite,
  storeRow,
} from "../records/record-table";
import type { RecordKey, ServerState } from "../server-state";
import { capTimestamp, formatTimestamp } from "../timestamps";
import {
  createFieldError,
  isJsonObject,
  parseInput,
  parsePathId,
} from "../validation";
import { openSyncContext } from "./sync-routes";

const MAX_IMAGE_BYTES = 10 * 1024 * 1024;
const MAX_IMAGE_SIDE_PX = 4096;
const UNTAGGED_FIELDS = {
  view: null,
  phase: null,
  anglePoints: null,
  plumbLineX: null,
};

const zUploadMetadata = zImageUpload.omit({ file: true });

function parseImageFile(form: unknown): ImageSize & { bytes: Buffer } {
  const bytes = isJsonObject(form) ? form.file : undefined;
  if (!Buffer.isBuffer(bytes)) {
    throw createFieldError(["body", "file"], "must be a file");
  }
  if (bytes.length > MAX_IMAGE_BYTES) {
    throw new HttpError(413, `file exceeds ${MAX_IMAGE_BYTES} bytes`);
  }
  const size = readJpegSize(bytes);
  if (!size || Math.max(size.width, size.height) > MAX_IMAGE_SIDE_PX) {
    throw createFieldError(
      ["body", "file"],
      `must be a JPEG of at most ${MAX_IMAGE_SIDE_PX} pixels a side`,
    );
  }
  return { ...size, bytes };
}

export function uploadImage(
  state: ServerState,
  request: HttpRequest,
): HttpResponse {
  const context = openSyncContext(state, request);
  const upload = parseInput(zUploadMetadata, request.body, "body");
  const { bytes, ...size } = parseImageFile(request.body);
  const { id, patientId, sessionId = null } = upload;
  const key: RecordKey = { collection: "images", id };
  const storageKey = `${id}.jpg`;

  if (!findWritableRow(context.account, key)) {
    assertValidParent(context.account, key, upload);
    const timestamp = logWrite(context, patientId);
    const row = {
      ...UNTAGGED_FIELDS,
      ...size,
      patientId,
      sessionId,
      storageKey,
      takenAt: formatTimestamp(upload.takenAt),
      updatedAt: capTimestamp(upload.takenAt, state.getTimeMs()),
    };
    storeRow(context, key, row, timestamp);
    context.account.imageFiles.set(id, bytes);
  }
  return createJsonResponse({ id, storageKey });
}

export function downloadImage(
  state: ServerState,
  request: HttpRequest,
): HttpResponse {
  const account = authenticateRequest(state, request);
  const bytes = account.imageFiles.get(parsePathId(request));
  if (!bytes) throw new HttpError(404, "image does not exist");
  return { status: 200, contentType: "image/jpeg", body: bytes };
}
