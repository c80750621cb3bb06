/** SUUMO's `ar` query parameter, and the prefecture slugs that its URLs use in each region. */
const PREFECTURE_SLUGS_BY_REGION_CODE = {
  '010': ['hokkaido', 'hokkaido_'],
  '020': ['aomori', 'iwate', 'miyagi', 'akita', 'yamagata', 'fukushima'],
  '030': ['ibaraki', 'tochigi', 'gumma', 'saitama', 'chiba', 'tokyo', 'kanagawa'],
  '040': ['niigata', 'toyama', 'ishikawa', 'fukui', 'yamanashi', 'nagano'],
  '050': ['gifu', 'shizuoka', 'aichi', 'mie'],
  '060': ['shiga', 'kyoto', 'osaka', 'hyogo', 'nara', 'wakayama'],
  '070': ['tokushima', 'kagawa', 'ehime', 'kochi'],
  '080': ['tottori', 'shimane', 'okayama', 'hiroshima', 'yamaguchi'],
  '090': ['fukuoka', 'saga', 'nagasaki', 'kumamoto', 'oita', 'miyazaki', 'kagoshima', 'okinawa'],
};

export function findRegionCode(prefectureSlug: string): string | null {
  const regions = Object.entries(PREFECTURE_SLUGS_BY_REGION_CODE);
  return regions.find(([, slugs]) => slugs.includes(prefectureSlug))?.[0] ?? null;
}
