import type { ListingPageContent } from './listingPage';

interface SampleListing extends ListingPageContent {
  url: string;
  /** The cells that differ after the agent lowers the price. */
  priceCutCells: Record<string, string>;
}

const LOAN_LINK = '<p>[ <span>□</span><a href="#">支払シミュレーション</a> ]</p>';
const TRANSFER_LINK = '<ul><li>[&nbsp;<a href="#">乗り換え案内</a>&nbsp;]</li></ul>';

export const SAMPLE_LISTINGS: [SampleListing, SampleListing, SampleListing] = [
  {
    url: 'https://suumo.jp/ms/chuko/tokyo/sc_koto/nc_90000000/',
    municipalityCode: '13108',
    pin: { lat: 35.673, lon: 139.806 },
    cells: {
      物件名: 'パークサイド木場',
      価格: `7480万円${LOAN_LINK}`,
      管理費: '1万5000円／月（委託(通勤)）',
      修繕積立金: '1万4000円／月',
      諸費用: '-',
      間取り: '3LDK',
      専有面積: '70m<sup>2</sup>（21.17坪）（壁芯）',
      '完成時期(築年月)': '2005年3月',
      所在階: '9階',
      所在地: '東京都江東区木場３',
      交通: `東京メトロ東西線「木場」歩6分<br/>${TRANSFER_LINK}都営大江戸線「門前仲町」歩14分<br/>${TRANSFER_LINK}`,
      '構造・階建て': 'RC14階建',
      敷地の権利形態: '所有権',
    },
    priceCutCells: { 価格: `7180万円${LOAN_LINK}`, 修繕積立金: '1万6500円／月' },
  },
  {
    url: 'https://suumo.jp/ms/chuko/tokyo/sc_setagaya/nc_90000001/',
    municipalityCode: '13112',
    pin: { lat: 35.668, lon: 139.6 },
    cells: {
      物件名: 'グリーンヒル千歳烏山',
      価格: `6890万円${LOAN_LINK}`,
      管理費: '1万3200円／月（委託(通勤)）',
      修繕積立金: '1万6800円／月',
      諸費用: '町内会費：200円／月',
      間取り: '2LDK',
      専有面積: '65m<sup>2</sup>（壁芯）',
      '完成時期(築年月)': '1998年3月',
      所在階: '3階',
      所在地: '東京都世田谷区南烏山５',
      交通: `京王線「千歳烏山」歩9分<br/>${TRANSFER_LINK}`,
      '構造・階建て': 'RC5階地下1階建',
      敷地の権利形態: '所有権',
    },
    priceCutCells: { 価格: `6690万円${LOAN_LINK}` },
  },
  {
    url: 'https://suumo.jp/ms/chuko/tokyo/sc_edogawa/nc_90000002/',
    municipalityCode: '13123',
    pin: { lat: 35.665, lon: 139.86 },
    cells: {
      物件名: 'リバーコート西葛西',
      価格: `4980万円${LOAN_LINK}`,
      管理費: '1万1500円／月（委託(巡回)）',
      修繕積立金: '9800円／月',
      諸費用: '保証金：120万円、地代：7600円／月',
      間取り: '3LDK',
      専有面積: '70m<sup>2</sup>（壁芯）',
      '完成時期(築年月)': '1993年3月',
      所在階: '2階',
      所在地: '東京都江戸川区西葛西６',
      交通: `都営バス「西葛西六丁目」歩2分<br/>東京メトロ東西線「西葛西」歩12分<br/>${TRANSFER_LINK}`,
      '構造・階建て': 'SRC11階建',
      敷地の権利形態: '賃借権（旧）、借地期間残存27年',
    },
    priceCutCells: { 価格: `4780万円${LOAN_LINK}` },
  },
];
