/** A possible end of a day. Amounts are in the unit of the daily limit. */
export interface NightOption {
  /** The amount driven from the start of the trip to the turn-off. */
  position: number;
  /** One way. */
  detour: number;
  isPreferred: boolean;
  /** False for a place that is neither attended nor known to have toilets. */
  hasFacilities: boolean;
}

// Costs, where one more day costs 1.
const OTHER_STYLE_COST = 1.5;
const NO_FACILITIES_COST = 0.15;
/** For a detour as long as the daily limit. */
const DETOUR_COST = 4;
/** For an empty day. It is squared, so the days come out even. */
const SLACK_COST = 1;
/** Large enough that a day exceeds the limit only when no stop prevents it. */
const EXCESS_COST = 1_000;
/** Options in the same fraction of a day are interchangeable, so only the best is considered. */
const BUCKETS_PER_DAY = 30;

export function measureDay(from: NightOption, to: NightOption): number {
  return to.position - from.position + from.detour + to.detour;
}

function computeOptionCost(option: NightOption, limit: number): number {
  const styleCost = option.isPreferred ? 0 : OTHER_STYLE_COST;
  const facilitiesCost = option.hasFacilities ? 0 : NO_FACILITIES_COST;
  return styleCost + facilitiesCost + (DETOUR_COST * option.detour) / limit;
}

function computeDayCost(amount: number, limit: number): number {
  const ratio = amount / limit;
  return ratio > 1 ? EXCESS_COST * ratio : 1 + SLACK_COST * (1 - ratio) ** 2;
}

function selectBestPerBucket<Option extends NightOption>(
  options: readonly Option[],
  limit: number,
) {
  const bestByBucket = new Map<number, Option>();
  for (const option of options) {
    const bucket = Math.floor((option.position / limit) * BUCKETS_PER_DAY);
    const best = bestByBucket.get(bucket);
    if (!best || computeOptionCost(option, limit) < computeOptionCost(best, limit)) {
      bestByBucket.set(bucket, option);
    }
  }
  return [...bestByBucket.values()].sort((a, b) => a.position - b.position);
}

/** The cheapest chain of `options` from `start` to `end`, by dynamic programming. */
export function chooseNights<Option extends NightOption>(
  start: NightOption,
  end: NightOption,
  options: readonly Option[],
  limit: number,
): Option[] {
  const candidates = selectBestPerBucket(options, limit);
  const nodes = [start, ...candidates, end];
  const costs = new Float64Array(nodes.length).fill(Infinity, 1);
  const previousIndexes = new Int32Array(nodes.length);

  for (let to = 1; to < nodes.length; to++) {
    const optionCost = computeOptionCost(nodes[to], limit);
    for (let from = to - 1; from >= 0; from--) {
      const amount = measureDay(nodes[from], nodes[to]);
      const cost = costs[from] + computeDayCost(amount, limit) + optionCost;
      if (cost < costs[to]) {
        costs[to] = cost;
        previousIndexes[to] = from;
      }
      if (nodes[to].position - nodes[from].position > limit) break;
    }
  }

  const chosen: Option[] = [];
  for (let index = previousIndexes[nodes.length - 1]; index > 0; index = previousIndexes[index]) {
    chosen.unshift(candidates[index - 1]);
  }
  return chosen;
}
