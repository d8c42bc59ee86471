import { useState } from "react";

import { showToast } from "@/components/common/showToast";
import type { FileService } from "@/services/files/fileService";
import { useServices } from "@/services/services";
import { getCards, saveCards } from "@/stores/cardStore";
import { sortCards } from "@/utilities/cards/cardRows";
import type { CardMap, UnsavedCard } from "@/utilities/cards/cardSchema";
import { getCurrentSeason } from "@/utilities/cards/cardSeason";
import { formatCardsCsv } from "@/utilities/cards/csvExport";
import { FILE_PROBLEMS, type FileProblem, MAX_FILE_BYTES, readCsvTable } from "@/utilities/cards/csvTable";
import { type ImportPlan, planImport } from "@/utilities/cards/importPlan";
import { formatCount } from "@/utilities/text";

/** Android's file providers disagree on the type of a CSV file. */
const CSV_MIME_TYPES = ["text/*", "application/csv", "application/vnd.ms-excel", "application/octet-stream"];

const SHARE_PROBLEM = "The file couldn't be shared. Free up some storage, then try again.";
const SAVE_PROBLEM = "Some cards couldn't be saved. Free up some storage, then import the file again.";
const STALE_PROBLEM = "Your cards changed during the review, so nothing was imported. Choose the file again.";

export interface ImportPreview {
  fileName: string;
  plan: ImportPlan;
  /** The saved cards that `plan` merges into. */
  baseCards: CardMap;
}

export interface CardTransfer {
  isOpen: boolean;
  isBusy: boolean;
  problem: string | undefined;
  preview: ImportPreview | undefined;
  openSheet: () => void;
  closeSheet: () => void;
  exportCards: (includesPrivateNotes: boolean) => void;
  chooseFile: () => void;
  importCards: (cards: UnsavedCard[]) => void;
}

/** Resolves to null when the user cancels. */
async function previewFile(files: FileService): Promise<ImportPreview | FileProblem | null> {
  const file = await files.pickFile(CSV_MIME_TYPES);
  if (!file) return null;
  if (file.sizeBytes > MAX_FILE_BYTES) return { problem: FILE_PROBLEMS.tooLarge };
  const table = readCsvTable(await file.readBytes());
  if ("problem" in table) return table;
  const baseCards = getCards();
  return { fileName: file.name, plan: planImport(table, baseCards, getCurrentSeason()), baseCards };
}

/** The state of the export and import sheet. A toast would be behind it, so it shows its own problems. */
export function useCardTransfer(): CardTransfer {
  const { files } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState<string>();
  const [preview, setPreview] = useState<ImportPreview>();

  function runTask(task: () => Promise<void>, failureMessage: string): void {
    setProblem(undefined);
    setIsBusy(true);
    task()
      .catch(() => setProblem(failureMessage))
      .finally(() => setIsBusy(false));
  }

  async function shareCards(includesPrivateNotes: boolean): Promise<void> {
    const season = getCurrentSeason();
    const content = formatCardsCsv(sortCards(getCards(), season), includesPrivateNotes);
    // The receiving app may read a shared file much later, so private notes must not overwrite one.
    const name = `robot-cards-${season}${includesPrivateNotes ? "-with-private-notes" : ""}.csv`;
    await files.shareFile({ name, mimeType: "text/csv", content });
    setIsOpen(false);
  }

  async function loadPreview(): Promise<void> {
    const result = await previewFile(files);
    if (!result) return;
    if ("problem" in result) setProblem(result.problem);
    else setPreview(result);
  }

  async function storeCards(cards: UnsavedCard[]): Promise<void> {
    // An alert or a card link can lead to the editor while the review stays open.
    const isStale = preview?.baseCards !== getCards();
    if (isStale || !(await saveCards(cards))) {
      setPreview(undefined);
      setProblem(isStale ? STALE_PROBLEM : SAVE_PROBLEM);
      return;
    }
    setIsOpen(false);
    showToast("success", `Imported ${formatCount(cards.length, "card")}`);
  }

  return {
    isOpen,
    isBusy,
    problem,
    preview,
    openSheet() {
      setProblem(undefined);
      setPreview(undefined);
      setIsOpen(true);
    },
    closeSheet: () => setIsOpen(false),
    exportCards: (includesPrivateNotes) => runTask(() => shareCards(includesPrivateNotes), SHARE_PROBLEM),
    chooseFile: () => runTask(loadPreview, FILE_PROBLEMS.unreadable),
    importCards: (cards) => runTask(() => storeCards(cards), SAVE_PROBLEM)
  };
}
