export function loadAlertData(): Promise<void> {
  return Promise.resolve();
}
