/** Returns the first of `candidates` with the lowest `getCost`. */
export function findMinimum(candidates, getCost) {
  let best = candidates[0];
  let bestCost = Infinity;
  for (const candidate of candidates) {
    const cost = getCost(candidate);
    if (cost < bestCost) {
      best = candidate;
      bestCost = cost;
    }
  }
  return best;
}
