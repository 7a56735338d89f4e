import type { Findings } from '../fields';
import { createWordTable, findFirst, keepToken } from '../text/findings';
import {
  buildAlternation,
  buildLabelSource,
  caseSensitiveRegex,
  HAN,
  regex,
  TOKEN_END,
  TOKEN_START,
} from '../text/patterns';

const PLATFORMS = createWordTable({
  链家: '链家 lianjia',
  贝壳: '贝壳 beike ke.com',
  安居客: '安居客 anjuke',
  '58同城': '58同城 58.com 58上 58看',
  自如: '自如 ziroom',
  我爱我家: '我爱我家 5i5j',
  房天下: '房天下 搜房网 fang.com',
  中原地产: '中原地产 中原找房 centanet',
  乐有家: '乐有家 leyoujia',
  Q房网: 'q房网 qfang',
  麦田: '麦田房产 麦田在线',
  德佑: '德佑',
  幸福里: '幸福里app',
  赶集网: '赶集网',
  闲鱼: '闲鱼',
  豆瓣: '豆瓣小组 豆瓣租房 豆瓣上 douban',
  小红书: '小红书 xiaohongshu',
});
// 自如装修 describes a style, and 出入自如 is an idiom.
const PLATFORM = regex`(?<!出入|进出|收放|比|非|不是|备注)${PLATFORMS.source}(?!装修|风格|精装|同款)`;

const LISTING_NUMBER_LABEL = buildLabelSource(
  '编号 房源号 房源编码 房屋编码 房源id 房源码 listing_no. listing_no listing_id ref ref.',
);
const OTHER_NUMBER = buildAlternation('经纪人 备案 证书 执照 机构 信息卡 核验 合同 订单');
const CODE_WITH_DIGIT = String.raw`(?=[a-z_-]{0,12}\d)[a-z\d][a-z\d_-]{3,31}`;
const LISTING_NUMBER = regex`(?<!${OTHER_NUMBER})${LISTING_NUMBER_LABEL}#?(${CODE_WITH_DIGIT})`;

const MOBILE_NUMBER = String.raw`(?<![a-z\d](?<!v|vx|wx|tel|86))1[3-9]\d[ -]?\d{4}[ -]?\d{4}(?!\d)`;
const PHONE_PATTERNS = [
  regex`(?<!(?:编号|码|id)[ :]{0,2})${MOBILE_NUMBER}`,
  regex`(?<=${buildLabelSource('电话 座机 热线 联系方式 tel phone call')})(?:0\d{2,3}-?\d{7,8}|400-?\d{3}-?\d{4})(?![\d转])`,
  regex`(?<=联系${HAN}{1,4}[ :]{0,2})0\d{2,3}-\d{7,8}(?![\d转])`,
];

const SURNAMES = `
  王李张刘陈杨黄赵吴周徐孙马朱胡郭何高林罗郑梁谢宋唐许韩冯邓曹彭曾肖田董袁潘蒋蔡余杜叶程苏魏吕丁任沈姚卢姜崔钟谭陆汪范金石廖贾夏韦
  付方白邹孟熊秦邱江尹薛闫段雷侯龙史陶黎贺顾毛郝龚邵万钱严覃武戴莫孔向汤常温康施文牛樊葛邢安齐易乔伍庞颜倪庄聂章鲁岳翟殷詹申耿关兰
  焦俞左柳甘祝包宁尚符舒阮柯纪梅童凌毕单季裴霍涂成苗谷盛曲翁冉骆蓝路游辛靳管柴蒙鲍华喻祁蒲滕屈饶解牟艾尤穆农司卓古吉缪简项连麦于傅
`;
const SURNAME = `(?:欧阳|司马|上官|诸葛|[${SURNAMES.replace(/\s/g, '')}])`;
const TITLE = buildAlternation('先生 女士 小姐 经理 老师 阿姨 师傅 店长 同学 太太 叔叔 大姐 主管');
const FAMILIAR_NAME = `(?:[小老阿]${SURNAME}|${SURNAME}[姐哥总叔姨生])`;
const NOT_A_NAME = buildAlternation(
  '方式 电话 微信 直租 房东 管家 方便 常年 随时 安全 高层 包水 包物 单间 简装 毛坯 金牌 周末 向南 路口 左右 尚未',
);
const FULL_NAME = `(?!${NOT_A_NAME})${SURNAME}${HAN}{1,2}`;
const CONTACT_LABEL = buildAlternation(
  '经纪人 联系人 置业顾问 房产顾问 维护人 管家 房东 业主 中介 发布人 姓名',
);
const CONTACT_VERB = buildAlternation('联系 找 我是 我叫 咨询 致电 call');
const BEFORE_PHONE = String.raw`(?=[^\d\u4e00-\u9fff]{0,4}(?:(?:联系)?(?:电话|手机|微信)[ :]{0,2})?1[3-9]\d[ -]?\d{4})`;
const NOT_A_GREETING = '(?![ ,，]?[您你]好)';
const ENGLISH_LEAD_IN = buildAlternation(`
  Contact contact Call call Agent agent Text text ask_for This_is this_is I'm I_am
`);
const ENGLISH_NAME = '[A-Z][a-z]{1,15}';

const AGENT_PATTERNS = [
  regex`(?<=${CONTACT_LABEL}[\s:]{0,2})(?:${SURNAME}${TITLE}|${FAMILIAR_NAME})`,
  regex`(?:${SURNAME}${TITLE}|${FAMILIAR_NAME})${BEFORE_PHONE}`,
  regex`(?<=${CONTACT_LABEL} ?: ?)${FULL_NAME}(?=[\s\d(，,]|$)(?<!(?:房东|业主|中介) ?:.{0,4})`,
  regex`(?<=${TOKEN_START}|${CONTACT_LABEL}|${CONTACT_VERB})${FULL_NAME}${BEFORE_PHONE}`,
  regex`(?<=${CONTACT_VERB}我?[ :]?|${PLATFORMS.source}的?|—|-)${FAMILIAR_NAME}(?![区学])`,
  regex`${SURNAME}${TITLE}${NOT_A_GREETING}`,
  regex`(?<=\d{4}[ (]{1,2})${FAMILIAR_NAME}${TOKEN_END}`,
  regex`(?<=(?:经纪人|管家|联系人) )${FULL_NAME}${TOKEN_END}`,
  regex`${TOKEN_START}${FULL_NAME}(?= ?\(${CONTACT_LABEL}\)| (?:综合|资深|金牌)经纪人)`,
  caseSensitiveRegex`\b(?:Mr|Mrs|Ms|Miss)\.? ${ENGLISH_NAME}`,
  caseSensitiveRegex`(?<=${ENGLISH_LEAD_IN}:? )(?!Agent|WeChat)${ENGLISH_NAME}(?: ${ENGLISH_NAME})?\b`,
  caseSensitiveRegex`(?<=\d{4} \()(?!Agent|Owner|Landlord|Wechat|Mobile)${ENGLISH_NAME}(?=\))`,
];

/** An English name stays as written. A host name or a Chinese phrase gives the platform's name. */
function readPlatform(word: string): string | undefined {
  return /^[A-Z][a-z]+$/.test(word) ? word : PLATFORMS.getValue(word);
}

/** Where the listing is published and whom to call about it. */
export function extractContact(text: string): Findings {
  return {
    platform: findFirst(text, [PLATFORM], readPlatform),
    listingNo: findFirst(text, [LISTING_NUMBER], keepToken),
    agent: findFirst(text, AGENT_PATTERNS, keepToken),
    agentPhone: findFirst(text, PHONE_PATTERNS, phone => phone.replace(/\D/g, '')),
  };
}
