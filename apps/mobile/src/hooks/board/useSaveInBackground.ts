import { useEffect } from "react";

import { saveBoards } from "@/stores/boardStore";
import { useIsForeground } from "@/stores/deviceStore";

/** A suspended app may be terminated before the save timer fires. */
export function useSaveInBackground(): void {
  const isForeground = useIsForeground();
  useEffect(() => {
    if (!isForeground) void saveBoards();
  }, [isForeground]);
}
