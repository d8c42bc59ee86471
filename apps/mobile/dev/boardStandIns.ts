import type { BoardServices } from "@/services/board/boardServices";

export function createBoardStandIns(): BoardServices {
  return {};
}
