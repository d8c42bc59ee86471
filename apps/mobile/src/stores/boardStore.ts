export function loadBoardData(): Promise<void> {
  return Promise.resolve();
}
