/** Returns "12 h" or "30 min". */
export function formatLeadTimeLabel(minutes: number): string {
  return minutes % 60 === 0 ? `${minutes / 60}\u00a0h` : `${minutes}\u00a0min`;
}
