import type { flags as english } from '../en/flags';

export const flags: typeof english = {
  title: '確認したいこと',
  noFlags: '5つのチェックに該当する点はありませんでした。',
  question: '不動産会社への質問',
  unknownTitle: '判定できなかった項目',
  unknownSummary: '判定できなかった項目：{{topics}}',
  notFlaggedTitle: '該当しなかった項目',
  addDetails: '足りない情報を入力',
  scope:
    'この5つのチェックは、保存した物件情報と公開地図だけをもとにしています。スコアには影響せず、建物調査や重要事項説明の代わりにはなりません。基準は{{date}}時点のものです。',
  topics: {
    water: '所在階への浸水',
    seismic: '耐震基準',
    tenure: '土地の権利',
    reserve: '修繕積立金',
    taxArea: '住宅ローン控除の面積',
  },
  notFlagged: {
    water:
      '想定される浸水深はこの階に届きません。ただし水害時はエレベーターや電気、水道が止まることがあります。',
    seismic: '新耐震基準の建物とみられます。',
    tenure: '所有権です。',
    reserve: '国のガイドラインの目安を下回っていません。',
    taxArea: '要件の境目に近い面積ではありません。なお、50m²未満の住戸は対象外となる場合があります。',
  },
  missingInputs: {
    landTenure: '所有権か借地権かが未入力です。',
    repairFundYen: '月々の修繕積立金が未入力です。',
    totalFloors: 'タワーマンションは目安が高くなりますが、建物の階数が未入力です。',
    floor: '浸水想定区域内ですが、所在階が未入力です。',
    exactPoint: '町の代表点の周辺により深い浸水想定区域がありますが、建物の座標が未入力です。',
    hazardData: '{{hazards}}の浸水深が不明です。自治体のハザードマップで確認してください。',
  },
  kinds: {
    waterReach: {
      title: 'この階も浸水のおそれ',
      reason: '{{hazards}}で想定される浸水深が{{floor}}に達するおそれがあります。',
      question: '過去に浸水したことはありますか？電気室の位置、止水板や水災保険の有無も教えてください。',
    },
    oldSeismicStandard: {
      title: '旧耐震基準の可能性が高い',
      reason:
        '{{builtYear}}年完成のため、1981年6月の新耐震基準より前に建築確認を受けたとみられます。融資や住宅ローン控除に耐震性の証明が必要になる場合があります。',
      question: '耐震診断や耐震改修は行われていますか？耐震基準適合証明書はありますか？',
    },
    uncertainSeismicStandard: {
      title: '新耐震基準か要確認',
      reason:
        '{{builtYear}}年完成です。新耐震基準は1981年6月1日以降の建築確認に適用され、工事には1年以上かかるため、新旧どちらの可能性もあります。',
      question: '建築確認済証の日付はいつですか？',
    },
    leasehold: {
      title: '土地が借地権',
      reason:
        '土地は自分の所有になりません。借地権の物件は価格が低くなりやすく、価格スコアが高めに出ます。地代がかかり、融資が制限される場合もあります。',
      question:
        '普通借地権と定期借地権のどちらですか？残りの期間と、地代・更新料・解体準備金も教えてください。',
    },
    lowReserve: {
      title: '修繕積立金が目安より低い',
      reason:
        '1m²あたり月{{yenPerM2}}円で、国のガイドラインの目安（計画期間全体で{{guidelineMinYenPerM2}}〜{{guidelineMaxYenPerM2}}円）を下回ります。今後、値上げや一時金があるかもしれません。',
      question: '長期修繕計画と積立金の残高を見せていただけますか？値上げや一時金の予定はありますか？',
    },
    nearTaxArea: {
      title: '面積が控除要件の{{thresholdM2}}m²に近い',
      reason:
        '広告の{{area}}は通常、壁芯面積です。住宅ローン控除は5〜8%ほど小さい登記簿面積で判定されるため、{{thresholdM2}}m²を下回る可能性があります。',
      question: '登記簿面積は何m²ですか？',
    },
  },
};
