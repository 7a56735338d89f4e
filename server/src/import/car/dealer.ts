import { findCarBrand } from '../../../../common/catalogs/carSeries';
import { findCityByName } from '../../../../common/catalogs/cities';
import type { Findings } from '../fields';
import { findAll, findFirst, hasMatch, keepToken, type Finding } from '../text/findings';
import { ENGLISH_NAME, trimNameStart } from '../text/names';
import {
  buildAlternation,
  buildLabelSource,
  caseSensitiveRegex,
  HAN,
  regex,
} from '../text/patterns';

const DEALER_SUFFIX = buildAlternation(`
  4s店 店 汽车 汽贸 车行 宝行 名车 二手车 汽车城 体验中心 交付中心 用户中心 销售中心 中心 汽车销售服务有限公司 汽车销售有限公司 有限公司
`);
const LABEL = buildLabelSource('经销商 经销商名称 购车经销商 商家 门店 店名 车商 4s店 销售商');
const COLON_OR_OWN_LINE = String.raw`(?<=: ?|(?:^|\n)\S{2,5}\s)`;
const LABELLED_DEALER = regex`(?<=${LABEL}${COLON_OR_OWN_LINE})(?!报价|参考)[\u4e00-\u9fffa-z\d()·]{3,24}`;
const DEALER_NAME = regex`${HAN}{2,16}${DEALER_SUFFIX}(?![里员长面]| ?>|直卖|检测|报价[ :]?\d)`;
/** A city and a trade name, as the place of a purchase (上海利星订车) or as a signature. */
const SHORT_NAME = regex`${HAN}{4,8}(?=[订提定买][车的])|(?<=— ?)${HAN}{4,8}(?!${HAN})`;
const ENGLISH_PATTERNS = [
  caseSensitiveRegex`(?<=(?:[Dd]ealer|[Dd]ealership|[Ss]eller): |[Qq]uoted? (?:by|from) )${ENGLISH_NAME}`,
  caseSensitiveRegex`${ENGLISH_NAME}(?<= (?:Motors|Auto|Autos|Automotive|Cars|Store|Showroom|Center|Centre))`,
];

const NAME_BOUNDARY = regex`${buildAlternation(`
  在 去 从 到 跟 与 的 了 是 于 家 个 来 找 问 有 给 由 我 你 他 这 那 买 卖 台 辆 款 精品 个人 优质 坐标 编辑 近日 今天 昨天 当地 本地 附近 旁边 隔壁 欢迎 咨询 联系 感谢 最终 最后 经过
`)}`;
const KIND_OF_SHOP = buildAlternation(`
  四儿子 新能源 电动 燃油 国产 合资 实体 直营 旗舰 官方 品牌 其他 别 进 门 本 该 到 全 外地 授权 二级
  汽修 美容 贴膜 修理 一汽 上汽 广汽 东风 鸿蒙智行
`);
const GENERIC_WORD = regex`${DEALER_SUFFIX}$|${KIND_OF_SHOP}`;

const TRADE_SUFFIX = regex`${buildAlternation('汽贸 车行 名车 二手车')}$`;

/** `大众4S店` and `上海的店` name a kind of shop, and no dealer. */
function isDealerName({ value }: Finding<string>): boolean {
  const tradeName = value.replace(GENERIC_WORD, '');
  const minLength = hasMatch(value, TRADE_SUFFIX) ? 2 : 3;
  return tradeName.length >= minLength && !findCarBrand(tradeName) && !findCityByName(tradeName);
}

function startsWithCity({ value }: Finding<string>): boolean {
  return [2, 3].some(
    length => findCityByName(value.slice(0, length)) && value.length >= length + 2,
  );
}

export function extractDealer(text: string): Findings {
  const findNames = (pattern: RegExp): Finding<string>[] =>
    findAll(text, pattern, keepToken).map(name => trimNameStart(name, NAME_BOUNDARY));
  return {
    dealer:
      findFirst(text, [LABELLED_DEALER], keepToken) ??
      findNames(DEALER_NAME).find(isDealerName) ??
      findNames(SHORT_NAME).find(
        name => startsWithCity(name) && !hasMatch(name.value, /[刚才已全贷市月年]/),
      ) ??
      findFirst(text, ENGLISH_PATTERNS, name => (findCarBrand(name) ? null : name)),
  };
}
