import capitalize from 'lodash/capitalize';

import { toSyllables } from '../../src/domain/search/toSyllables';

const ETHNIC_GROUPS =
  '朝鲜|土家|苗|藏|羌|彝|布依|侗|哈尼|壮|傣|白|景颇|傈僳|回|黎|蒙古|哈萨克|柯尔克孜';
const CITY_SUFFIX = new RegExp(`(?:(?:(?:${ETHNIC_GROUPS})族?)+自治[州县]|地区|林区|市|盟|县)$`);

/** The English names that are not the pinyin of the short name. */
const ENGLISH_NAMES: Record<string, string> = {
  呼和浩特: 'Hohhot',
  鄂尔多斯: 'Ordos',
  呼伦贝尔: 'Hulunbuir',
  巴彦淖尔: 'Bayannur',
  乌兰察布: 'Ulanqab',
  兴安: 'Hinggan',
  锡林郭勒: 'Xilingol',
  阿拉善: 'Alxa',
  哈尔滨: 'Harbin',
  齐齐哈尔: 'Qiqihar',
  吕梁: 'Lüliang',
  拉萨: 'Lhasa',
  日喀则: 'Shigatse',
  昌都: 'Qamdo',
  林芝: 'Nyingchi',
  那曲: 'Nagqu',
  阿里: 'Ngari',
  果洛: 'Golog',
  海南州: 'Hainan Prefecture',
  乌鲁木齐: 'Urumqi',
  克拉玛依: 'Karamay',
  吐鲁番: 'Turpan',
  博尔塔拉: 'Bortala',
  巴音郭楞: 'Bayingolin',
  阿克苏: 'Aksu',
  克孜勒苏: 'Kizilsu',
  喀什: 'Kashgar',
  和田: 'Hotan',
  伊犁: 'Ili',
  阿勒泰: 'Altay',
  阿拉尔: 'Aral',
  图木舒克: 'Tumxuk',
  可克达拉: 'Kokdala',
};

export function getShortCityName(name: string): string {
  const shortName = name.replace(CITY_SUFFIX, '');
  // Qinghai's 海南 prefecture must not take the name of the province.
  return shortName === '海南' ? '海南州' : shortName;
}

/** Pinyin puts an apostrophe before a syllable that starts with a vowel: Xi'an. */
export function getEnglishCityName(shortName: string): string {
  const syllables = toSyllables(shortName).map((syllable, index) =>
    index > 0 && /^[aeo]/.test(syllable) ? `'${syllable}` : syllable,
  );
  return ENGLISH_NAMES[shortName] ?? capitalize(syllables.join(''));
}
