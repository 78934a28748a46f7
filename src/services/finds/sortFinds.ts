import type { Coordinates } from '../../models/Coordinates';
import { type Find, hasLocation } from '../../models/Find';
import { computeDistanceKm } from '../../utils/geo';

export type FindSort = 'date' | 'size' | 'location';

/** Lower ranks come first. Null is an empty value, which goes last. */
type GetRank = (find: Find) => number | null;

/** Collation is slow, so it orders the distinct names once instead of every pair of finds. */
function createPlaceNameRanking(finds: Find[]): GetRank {
  const { compare } = new Intl.Collator(undefined, { sensitivity: 'base', numeric: true });
  const names = [...new Set(finds.flatMap(find => find.placeName ?? []))].sort(compare);
  const ranks = new Map<string | null, number>();
  let rank = 0;
  names.forEach((name, index) => {
    // Names that differ only in case or accents tie.
    rank += index > 0 && compare(names[index - 1], name) !== 0 ? 1 : 0;
    ranks.set(name, rank);
  });
  return find => ranks.get(find.placeName) ?? null;
}

function createRanking(finds: Find[], sort: FindSort, origin: Coordinates | null): GetRank {
  switch (sort) {
    case 'date':
      return () => 0;
    case 'size':
      return find => (find.sizeMm === null ? null : -find.sizeMm);
    case 'location':
      return origin === null
        ? createPlaceNameRanking(finds)
        : find => (hasLocation(find) ? computeDistanceKm(origin, find) : null);
  }
}

/** Ties are newest first. `location` is nearest to `origin` first, or without one by place name. */
export function sortFinds(
  finds: Find[],
  sort: FindSort,
  origin: Coordinates | null = null,
): Find[] {
  const getRank = createRanking(finds, sort, origin);
  return finds
    .map(find => ({
      find,
      rank: getRank(find) ?? Number.MAX_SAFE_INTEGER,
      timeMs: Date.parse(find.createdAt),
    }))
    .sort((first, second) => first.rank - second.rank || second.timeMs - first.timeMs)
    .map(entry => entry.find);
}
