export function loadCards(): Promise<void> {
  return Promise.resolve();
}
