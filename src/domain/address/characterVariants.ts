/** In each group, the characters after the first are read as the first. */
const VARIANT_GROUPS = [
  // Dashes, and the long vowel mark that an input method produces for a hyphen
  '-‐‑‒–—―−─━ー⁃',
  // Particles and small kana
  'ケヶがガヵ箇 ノの之乃 ツッつっ ヤャ ユュ ヨョ エヱェ イヰィ えゑ いゐ',
  // Numerals for documents
  '一壱壹 二弐貳',
  // Traditional and variant kanji
  '亜亞 悪惡 囲圍 為爲 稲稻 栄榮 衛衞 駅驛 円圓 園薗 塩鹽 奥奧 応應 桜櫻 横橫 鴬鶯 温溫 会會 絵繪 蛎蠣 学學',
  '岳嶽 釜竈竃 関關 館舘 観觀 巌巖 気氣 亀龜 旧舊 峡峽 狭狹 京亰 暁曉 区區 駆驅 恵惠 渓溪 経經 蛍螢 軽輕',
  '頚頸 剣劍劔剱 県縣 権權 広廣 鉱鑛礦 高髙 号號 国國 黒黑 砕碎 斎齋斉齊 坂阪 崎﨑嵜碕 桟棧 蚕蠶 歯齒 児兒 実實',
  '舎舍 寿壽 渋澁澀 縦縱 曽曾 将將 焼燒 条條 乗乘 浄淨 縄繩 真眞 穂穗 瀬瀨 清淸 静靜 摂攝 浅淺 銭錢 禅禪',
  '双雙 荘莊 総總惣 蔵藏 続續 台臺 滝瀧 沢澤 団團 遅遲 昼晝 鋳鑄 猪豬 鎮鎭 壷壺 鉄鐵 転轉 伝傳 島嶋嶌 灯燈',
  '当當 祷禱 徳德 栃杤 迩邇 廼迺 梅楳 麦麥 発發 浜濱濵 桧檜 富冨 麸麩 淵渕渊 仏佛 並竝 辺邊邉 弁辨瓣辯 宝寶',
  '峰峯 豊豐 槙槇 桝枡舛 万萬 満滿 弥彌 薮藪籔 柳栁 与與 余餘 謡謠 来來 頼賴 竜龍 両兩 緑綠 霊靈 礼禮 篭籠 芦蘆',
  '炉爐 楼樓 湾灣 吉𠮷 鯵鰺 梼檮 莱萊 蝉蟬 繋繫 鴎鷗 砺礪 諌諫 潅灌 野埜 船舩舟 鶴靏 土圡 舗舖鋪',
  '市巿 宜冝 磯礒 桑桒 杉椙',
]
  .join(' ')
  .split(' ');

const STANDARD_CHARACTERS = new Map(
  VARIANT_GROUPS.flatMap((group) => {
    const [standard = '', ...variants] = Array.from(group);
    return variants.map((variant) => [variant, standard] as const);
  }),
);

export function foldCharacterVariants(text: string): string {
  let foldedText = '';
  for (const character of text) foldedText += STANDARD_CHARACTERS.get(character) ?? character;
  return foldedText;
}
