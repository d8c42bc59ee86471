import { randomUUID } from "expo-crypto";

import { createImageFieldId } from "@/seasons/fields";
import { useServices } from "@/services/services";

const IMAGE_MIME_TYPES = ["image/png", "image/jpeg", "image/webp"];
const MAX_IMAGE_SIZE_MB = 15;

/** `error` is shown to the user. */
type ImportResult = { fieldId: string } | { error: string } | null;

/** Returns a function that lets the user pick an image and stores it. It resolves to null if they cancel. */
export function useFieldImageImport(): () => Promise<ImportResult> {
  const { files, board } = useServices();

  async function importImage(): Promise<ImportResult> {
    const file = await files.pickFile(IMAGE_MIME_TYPES);
    if (!file) return null;
    if (file.sizeBytes > MAX_IMAGE_SIZE_MB * 1024 * 1024) {
      return { error: `${file.name} is too large. Choose an image under ${MAX_IMAGE_SIZE_MB} MB.` };
    }
    const fieldId = createImageFieldId(randomUUID());
    await files.writeBytes(fieldId, await file.readBytes());
    if (await board.canDecodeImage(files.getUri(fieldId))) return { fieldId };
    await files.documents.removeItem(fieldId);
    return { error: `${file.name} can't be opened. Choose a PNG, JPEG or WebP image.` };
  }

  return () =>
    importImage().catch(() => ({ error: "Couldn't save the image. Free up some storage, then try again." }));
}
