import type {
  ImagePicker,
  PickImagesRequest,
} from "../../../src/core/services/media-services";
import { hasCondition } from "../device-conditions";

async function chooseFiles(request: PickImagesRequest): Promise<File[]> {
  const input = document.createElement("input");
  input.type = "file";
  input.accept = "image/*";
  input.multiple = request.allowsMultiple;
  input.hidden = true;
  if (request.source === "camera") input.capture = "environment";
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener("change", resolve);
    input.addEventListener("cancel", resolve);
    input.click();
  });
  input.remove();
  return Array.from(input.files ?? []);
}

export function createImagePicker(): ImagePicker {
  return {
    async pickImages(request) {
      if (hasCondition("permission-denied")) return { status: "denied" };
      if (hasCondition("picker-failure")) return { status: "failed" };
      const files = await chooseFiles(request);
      if (files.length === 0) return { status: "cancelled" };
      const uris = files.map((file) => URL.createObjectURL(file));
      return { status: "picked", uris, unavailableCount: 0 };
    },
    async deleteTemporaryImages(uris) {
      uris.forEach((uri) => URL.revokeObjectURL(uri));
    },
  };
}
