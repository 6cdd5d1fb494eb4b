import { randomUUID } from "node:crypto";
import { truncateSync } from "node:fs";
import path from "node:path";

import { IMPORT_CACHE_DIRECTORIES } from "@/domain/media-paths";
import type { PickedMedia } from "@/domain/picked-media";
import type { FileStore } from "@/services/file-store";
import { runSystemDialog } from "@/services/system-dialog";

import { type FakeMediaContents, serializeFakeMedia } from "./media-encoder";

export interface LibraryItem extends FakeMediaContents, Partial<Omit<PickedMedia, "uri">> {
  /** Truncates or pads the file, which makes it unreadable. */
  byteCount?: number;
}

/** Set `selection` to what the user chooses. An empty list is a cancellation. */
export function createFakeMediaPicker(fileStore: FileStore) {
  async function copyItem({
    kind = "image",
    fileName = null,
    exif = null,
    byteCount,
    ...contents
  }: LibraryItem) {
    const extension = path.extname(fileName ?? "") || (kind === "video" ? ".mp4" : ".jpg");
    const uri = fileStore.getCacheUri(`${IMPORT_CACHE_DIRECTORIES.picker}/${randomUUID()}${extension}`);
    await fileStore.writeFile(uri, serializeFakeMedia({ ...contents, metadata: exif }));
    if (byteCount !== undefined) truncateSync(uri.replace("file://", ""), byteCount);
    return { uri, kind, fileName, exif };
  }

  const picker = {
    selection: [] as LibraryItem[],
    /** What was chosen while Android had ended the app. */
    pendingSelection: [] as LibraryItem[],
    pickMedia: (): Promise<PickedMedia[]> =>
      runSystemDialog(() => Promise.all(picker.selection.map(copyItem))),
    pickImage: async (): Promise<PickedMedia | null> => (await picker.pickMedia())[0] ?? null,
    takePendingResult: (): Promise<PickedMedia[]> =>
      Promise.all(picker.pendingSelection.splice(0).map(copyItem)),
  };
  return picker;
}
