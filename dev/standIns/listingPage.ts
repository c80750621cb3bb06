/** Cell text as SUUMO spells it, by label. A value may hold markup. */
export type ListingCells = Record<string, string>;

export interface ListingPageContent {
  cells: ListingCells;
  municipalityCode: string;
  pin: { lat: number; lon: number } | null;
  /** `011` is a used condominium. */
  listingTypeCode?: string;
}

function renderCell([label, value]: [string, string]): string {
  return `
    <th class="thSideLGray"><div class="fl">${label}</div><div class="fr"><a href="#">ヒント</a></div></th>
    <td class="bdCell">${value}\r\n</td>`;
}

function renderMapScript({ lat, lon }: { lat: number; lon: number }): string {
  return `<script>var googleMapsSettings = {
    width: 920
    ,initIdo : '${lat}'
    ,initKeido : '${lon}'
  }</script>`;
}

/** A page in the format of SUUMO's desktop detail page. */
export function renderListingPage({
  cells,
  municipalityCode,
  pin,
  listingTypeCode = '011',
}: ListingPageContent): string {
  const rows = Object.entries(cells).map((cell) => `<tr>${renderCell(cell)}</tr>`);
  return `<!DOCTYPE html>
<html lang="ja">
<head>
  <title>中古マンション物件情報</title>
  <script>var gapSuumoPcForKr = [{
    ryoikiShuCd : "${listingTypeCode}",
    todofukenCd : "${municipalityCode.slice(0, 2)}",
    shikugunCd : "${municipalityCode.slice(2)}"
  }];</script>
</head>
<body>
  <table summary="表" class="bdclps"><tbody>${rows.join('\n')}</tbody></table>
  ${pin ? renderMapScript(pin) : ''}
</body>
</html>`;
}
