import { mapValues } from 'es-toolkit';
import type { TownsByMunicipalityCode } from './encodeGeodata';

/** Real town names with approximate points written for this project. None comes from the ministry's data. */
const TOWN_ROWS: Record<string, [name: string, lat: number, lon: number][]> = {
  // 江東区
  13108: [
    ['木場二丁目', 35.671, 139.803],
    ['木場三丁目', 35.673, 139.806],
    ['木場五丁目', 35.67, 139.808],
    ['豊洲一丁目', 35.661, 139.792],
    ['豊洲二丁目', 35.656, 139.794],
    ['豊洲三丁目', 35.657, 139.798],
    ['東陽四丁目', 35.672, 139.816],
    ['東雲一丁目', 35.647, 139.803],
    ['冬木', 35.675, 139.801],
  ],
  // 世田谷区
  13112: [
    ['南烏山五丁目', 35.668, 139.6],
    ['南烏山六丁目', 35.669, 139.597],
  ],
  // 江戸川区
  13123: [
    ['西葛西三丁目', 35.667, 139.856],
    ['西葛西六丁目', 35.665, 139.86],
  ],
  // 横浜市中区 and 広島市中区 make 中区住吉町 ambiguous.
  14104: [
    ['住吉町一丁目', 35.446, 139.638],
    ['山下町', 35.443, 139.648],
  ],
  34101: [['住吉町', 34.384, 132.449]],
  // 京都市下京区 has several towns named 材木町.
  26106: [
    ['材木町', 34.999, 135.767],
    ['材木町', 34.989, 135.765],
    ['難波町', 34.998, 135.766],
    ['稲荷町', 34.99, 135.764],
  ],
};

export const TOWN_FIXTURE: TownsByMunicipalityCode = mapValues(TOWN_ROWS, (rows) =>
  rows.map(([name, lat, lon]) => ({ name, lat, lon })),
);
