/** Ordnance Survey gives the grid's error as 4 m RMS, so a smaller rise and fall proves nothing. */
const LEAST_SWING_M = 4;
/** Swings are judged on heights blurred over about a cell, as one stray cell is not a hill. */
const BLUR_M = 50;
/** The weight that holds a known height still while those around it are averaged. */
const HELD = 1e9;

function blurred(alongM: readonly number[], heightM: readonly number[]): number[] {
  let first = 0;
  return alongM.map((centreM) => {
    while (alongM[first] < centreM - 2 * BLUR_M) first++;
    let [sum, weights] = [0, 0];
    for (let i = first; alongM[i] <= centreM + 2 * BLUR_M; i++) {
      const weight = Math.exp(-(((alongM[i] - centreM) / BLUR_M) ** 2) / 2);
      sum += heightM[i] * weight;
      weights += weight;
    }
    return sum / weights;
  });
}

/** The indices of the real tops and dips, and the sign of the slope before the first of them. */
function findTurns(heightM: readonly number[]): { turns: number[]; firstSign: number } {
  const turns: number[] = [];
  let [low, high, sign, firstSign] = [0, 0, 0, 0];
  heightM.forEach((height, i) => {
    if (height < heightM[low]) low = i;
    if (height > heightM[high]) high = i;
    const rises = sign <= 0 && height - heightM[low] >= LEAST_SWING_M;
    const falls = sign >= 0 && heightM[high] - height >= LEAST_SWING_M;
    if (!rises && !falls) return;
    if (sign !== 0) turns.push(rises ? low : high);
    sign = rises ? 1 : -1;
    firstSign ||= sign;
    low = high = i;
  });
  return { turns, firstSign };
}

/** The nearest never-falling series, by pooling neighbours that are out of order. */
function risingFit(values: readonly number[], weights: readonly number[]): number[] {
  const pools: { mean: number; weight: number; count: number }[] = [];
  values.forEach((value, i) => {
    const pool = { mean: value, weight: weights[i], count: 1 };
    for (let last = pools.at(-1); last && last.mean > pool.mean; last = pools.at(-1)) {
      pool.mean = (pool.mean * pool.weight + last.mean * last.weight) / (pool.weight + last.weight);
      pool.weight += last.weight;
      pool.count += last.count;
      pools.pop();
    }
    pools.push(pool);
  });
  return pools.flatMap(({ mean, count }) => Array<number>(count).fill(mean));
}

/**
 * Removes false rises and falls: between one real top or dip and the next, heights go only one
 * way. A clean climb is left exactly as it is. `held` says which of the two ends must not move.
 */
export function removeNoise(
  alongM: readonly number[],
  heightM: readonly number[],
  held: readonly [boolean, boolean] = [false, false],
): number[] {
  const last = heightM.length - 1;
  const trend = blurred(alongM, heightM);
  if (held[0]) trend[0] = heightM[0];
  if (held[1]) trend[last] = heightM[last];
  const { turns, firstSign } = findTurns(trend);
  const weights = heightM.map((_, i) =>
    (i === 0 && held[0]) || (i === last && held[1]) ? HELD : 1,
  );

  const clean: number[] = [];
  let sign = turns.length > 0 ? firstSign : Math.sign(trend[last] - trend[0]) || 1;
  [...turns, last].forEach((end, i) => {
    const start = turns[i - 1] ?? 0;
    const slope = heightM.slice(start, end + 1).map((height) => height * sign);
    const fitted = risingFit(slope, weights.slice(start, end + 1));
    // Two slopes share their turn, which takes the more extreme of their two heights.
    if (i > 0) fitted[0] = Math.min(fitted[0], clean[start] * sign);
    fitted.forEach((height, j) => (clean[start + j] = height * sign));
    sign = -sign;
  });
  return clean;
}
