import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { useUserRuntime } from "../runtime-context";
import type { ImageActions } from "./image-actions";
import type { ImageReference, ImageVariant } from "./image-locations";

export type ImageUriState =
  | { readonly status: "loading" }
  | { readonly status: "ready"; readonly uri: string }
  /** The file is not on the device and its download failed. It is retried after each sync. */
  | { readonly status: "unavailable"; retry(): void };

type UploadState = "pending" | "uploaded" | "failed";

export function useImageActions(): ImageActions {
  return useUserRuntime().imageActions;
}

/** Downloads the image the first time that it is shown. */
export function useImageUri(
  { patientId, id }: ImageReference,
  variant: ImageVariant,
): ImageUriState {
  const { imageFiles, imageActions, sync } = useUserRuntime();
  const requestKey = `${id}/${variant}`;
  const [result, setResult] = useState<{
    requestKey: string;
    uri: string | null;
  } | null>(null);
  const uri =
    result?.requestKey === requestKey
      ? result.uri
      : imageFiles.getLoadedUri({ patientId, id }, variant);

  useEffect(() => {
    if (typeof uri === "string") return undefined;
    const controller = new AbortController();
    async function loadUri(): Promise<void> {
      const loadedUri = await imageActions.loadImageUri(
        { patientId, id },
        variant,
        controller.signal,
      );
      if (!controller.signal.aborted) setResult({ requestKey, uri: loadedUri });
    }

    if (uri === undefined) void loadUri();
    const unsubscribe = sync.connectionStore.subscribe((state, previous) => {
      const hasSynced =
        previous.isSyncing && !state.isSyncing && !state.hasFailed;
      if (uri === null && hasSynced) void loadUri();
    });
    return () => {
      controller.abort();
      unsubscribe();
    };
  }, [imageActions, sync, patientId, id, variant, requestKey, uri]);

  if (uri === undefined) return { status: "loading" };
  if (uri === null)
    return { status: "unavailable", retry: () => setResult(null) };
  return { status: "ready", uri };
}

/** An image whose upload the server refused is `failed`, and is also in the review list. */
export function useUploadState(imageId: string): UploadState {
  const { queue, sync } = useUserRuntime();
  const hasFailed = useStore(sync.failedUploadIdsStore, (ids) =>
    ids.includes(imageId),
  );
  return useStore(queue.store, ({ uploads, refused }) => {
    if (uploads.some((entry) => entry.recordId === imageId)) {
      return hasFailed ? "failed" : "pending";
    }
    const isRefused = refused.some(
      (entry) => entry.method === "upload" && entry.recordId === imageId,
    );
    return isRefused ? "failed" : "uploaded";
  });
}
