import { minBy } from 'es-toolkit';

interface StationAccess {
  station: string | null;
  /** `null` when the station is reached by bus or car. */
  walkMinutes: number | null;
}

const ROUTE_PATTERN = /^([^「」]+)「([^「」]+)」(.*)$/;
const DIRECT_WALK_PATTERN = /^駅?(?:より|から|まで)?徒?歩約?(\d{1,3})分/;
/** Not every bus route says バス, so an operator must be recognised as a railway. */
const RAILWAY_PATTERN =
  /線|ライン|ライナー|エクスプレス|スカイアクセス|ゆりかもめ|鉄道|鐵道|電鉄|電車|電軌|軌道|地下鉄|市電|都電|トラム|レール|リニモ|新交通|ニューシャトル|ケーブル|急行/;
const BUS_PATTERN = /バス|系統|循環|路線/;

function parseRailRoute(line: string): StationAccess | null {
  const [, operator = '', station = '', journey = ''] = ROUTE_PATTERN.exec(line) ?? [];
  const normalizedOperator = operator.normalize('NFKC');
  if (!RAILWAY_PATTERN.test(normalizedOperator) || BUS_PATTERN.test(normalizedOperator)) return null;
  const walkMinutes = DIRECT_WALK_PATTERN.exec(journey.normalize('NFKC').replace(/\s+/g, ''))?.[1];
  return { station: station.trim(), walkMinutes: walkMinutes ? Number(walkMinutes) : null };
}

/** Chooses the rail route with the shortest direct walk, and the first of equal ones. */
export function parseAccessCell(text: string): StationAccess {
  const routes = text.split('\n').flatMap((line) => parseRailRoute(line) ?? []);
  const nearestRoute = minBy(routes, ({ walkMinutes }) => walkMinutes ?? Number.MAX_SAFE_INTEGER);
  return nearestRoute ?? { station: null, walkMinutes: null };
}
