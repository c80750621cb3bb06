import type { location as english } from '../en/location';

export const location: typeof english = {
  addressPlaceholder: '例：東京都江東区豊洲2-1-9',
  addressHint: '相場・用途地域・ハザードの確認に使います。',
  precision: {
    userCoordinates: 'ハザードと用途地域は、入力した座標で調べます。',
    listingPin: 'ハザードと用途地域は、掲載ページの地図の位置で調べます。',
    town: 'ハザードと用途地域は、町の代表点で調べます。建物とのずれは通常400m以内です。',
    townWithoutChome:
      '丁目まで入力してください。このままでは、建物から800m以上離れた地点で調べる場合があります。',
  },
  issues: {
    unrecognised: '住所をまだ特定できません',
    townNotFound: '{{municipality}}まで特定',
    ambiguous: '候補が複数あります',
  },
  advice: {
    unrecognised: '都道府県か市区町村から入力してください。このまま保存もできます。',
    townNotFound: '相場は調べられます。ハザードと用途地域には、町名か座標が必要です。',
    ambiguous: '都道府県や区、町名を追加してください。',
    chooseCandidate: '町名を選ぶと、ハザードと用途地域を調べられます。',
    municipalityMissing: '相場を調べるには市区町村も必要です。',
    pinDiscarded: '掲載ページの地図の位置は、住所から離れているため使いません。',
  },
  towns: {
    choose: '町名を選ぶ',
    change: '町名を選び直す',
    nearby: '{{areaName}}・{{town}}の近く',
    notListed: '見つからない場合は、住所を直すか、建物の座標を貼り付けてください。',
  },
  coordinates: {
    label: '座標（任意）',
    placeholder: '緯度, 経度',
    hint: '地図アプリで建物を長押しして座標かURLを貼り付けると、その地点のハザードを調べられます。',
    hintWhenFilled: '住所を変更すると、この座標は消去されます。',
    paste: '座標を貼り付け',
    clear: '座標を消去',
    issues: {
      unreadable: '緯度と経度を「35.6563, 139.7941」のように入力してください',
      shortLink: '短縮URLには座標が含まれていません。地図アプリで緯度と経度の数字をコピーしてください。',
      linkWithoutPoint:
        'このURLには座標が含まれていません。地図アプリで緯度と経度の数字をコピーしてください。',
      swapped: '緯度と経度が逆のようです。小さいほうの数字（緯度）を先に入力してください。',
      outsideJapan: 'この地点は日本国外です。',
      addressMissing: '先に住所を入力してください。',
      tooFar: 'この地点は{{areaName}}から{{distanceKm}}km離れています。座標と住所をご確認ください。',
    },
  },
};
