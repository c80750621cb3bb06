import type { zoning as english } from '../en/zoning';

export const zoning: typeof english = {
  title: '用途地域',
  groups: { residential: '住居系', commercial: '商業系', industrial: '工業系' },
  buildingCoverage: '建ぺい率',
  floorAreaRatio: '容積率',
  none: '用途地域が見つかりません',
  noneMessage:
    '指定のない土地か、自治体のデータが未提供です。周辺に建てられる建物は不動産会社にご確認ください。',
  districts: {
    lowRise1: {
      name: '第一種低層住居専用地域',
      meaning: '隣に建つのは住宅や学校などで、高さは原則10mまたは12mまでです。',
    },
    lowRise2: {
      name: '第二種低層住居専用地域',
      meaning: '隣に建つのは住宅や小さな店舗などで、高さは原則10mまたは12mまでです。',
    },
    midRise1: {
      name: '第一種中高層住居専用地域',
      meaning: '隣にマンションや病院、500m²までの店舗が建つ可能性があります。',
    },
    midRise2: {
      name: '第二種中高層住居専用地域',
      meaning: '隣にマンションや、1,500m²までの店舗・事務所が建つ可能性があります。',
    },
    residential1: {
      name: '第一種住居地域',
      meaning: '隣にマンションや、3,000m²までの店舗・事務所・ホテルが建つ可能性があります。',
    },
    residential2: {
      name: '第二種住居地域',
      meaning: '隣に大きめの店舗や事務所、ホテル、カラオケ店、パチンコ店が建つ可能性があります。',
    },
    quasiResidential: {
      name: '準住居地域',
      meaning: '隣に沿道型の店舗や自動車関連施設、倉庫が建つ可能性があります。',
    },
    ruralResidential: {
      name: '田園住居地域',
      meaning: '隣に低層の住宅や農産物の直売所、農業用の建物が建つ可能性があります。',
    },
    neighbourhoodCommercial: {
      name: '近隣商業地域',
      meaning: '隣に店舗や飲食店、小規模な工場、高い建物が建つ可能性があります。',
    },
    commercial: {
      name: '商業地域',
      meaning: '隣に高層ビルや深夜営業の店が建つ可能性があり、日影規制による日当たりの保護もありません。',
    },
    quasiIndustrial: {
      name: '準工業地域',
      meaning: '隣に倉庫や大型店舗、危険性の高いものを除く工場が建つ可能性があります。',
    },
    industrial: {
      name: '工業地域',
      meaning: '隣にどのような工場も建てられ、日影規制による日当たりの保護もありません。',
    },
    exclusiveIndustrial: {
      name: '工業専用地域',
      meaning: '工場のための地域で住宅は建てられません。位置が正しいかご確認ください。',
    },
  },
};
