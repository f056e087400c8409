import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { uploadPhoto } from "../api/photos";
import { invalidateQueries } from "../api/queryClient";
import { resizePhoto } from "../services/photos";

/** Tracks gallery uploads as `{ id, asset, progress, error }` until each succeeds or is removed. */
export function useGalleryUploads() {
  const [uploads, setUploads] = useState([]);

  const removeUpload = (id) =>
    setUploads((current) => current.filter((upload) => upload.id !== id));
  const updateUpload = (id, changes) =>
    setUploads((current) =>
      current.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
    );

  async function startUpload({ id, asset }) {
    updateUpload(id, { progress: 0, error: null });
    try {
      await uploadPhoto(await resizePhoto(asset), "gallery", (progress) =>
        updateUpload(id, { progress }),
      );
      await invalidateQueries(["me", "profile"]);
      removeUpload(id);
    } catch (error) {
      updateUpload(id, { error });
    }
  }

  /** Uploads sequentially, so that the gallery keeps the order of `assets`. */
  async function addUploads(assets) {
    const newUploads = assets.map((asset) => ({
      id: randomUUID(),
      asset,
      progress: 0,
      error: null,
    }));
    setUploads((current) => [...current, ...newUploads]);
    for (const upload of newUploads) await startUpload(upload);
  }

  return { uploads, addUploads, retryUpload: startUpload, removeUpload };
}
