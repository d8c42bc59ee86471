/** A game is revealed in the first days of January and played until December, offseason events included. */
export function getCurrentSeason(): number {
  return new Date().getFullYear();
}
