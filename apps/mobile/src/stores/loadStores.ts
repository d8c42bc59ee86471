import { loadAlertData } from "./alertStore";
import { loadReadAnnouncements } from "./announcementStore";
import { loadAppearance } from "./appearanceStore";
import { loadBoardData } from "./boardStore";
import { loadCards } from "./cardStore";
import { loadSelection } from "./selectionStore";

/** Replaces the state of every store with what the device holds. */
export async function loadStores(): Promise<void> {
  await Promise.all([
    loadAppearance(),
    loadSelection(),
    loadReadAnnouncements(),
    loadAlertData(),
    loadCards(),
    loadBoardData()
  ]);
}
