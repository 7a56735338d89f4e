import { COLOUR_WORDS } from '../../../../common/catalogs/colours';
import type { Findings } from '../fields';
import { findAll, findFirst, hasMatch, keepToken, type Finding } from '../text/findings';
import { trimNameStart } from '../text/names';
import { buildAlternation, buildLabelSource, HAN, regex, TOKEN_END } from '../text/patterns';

const ALL_WORDS = Object.values(COLOUR_WORDS).flat();
const COLOUR = buildAlternation([...ALL_WORDS.filter(word => !/^[a-z]/.test(word)), '咖啡']);
const ENGLISH_COLOUR = buildAlternation(ALL_WORDS.filter(word => /^[a-z]/.test(word)));
/** The colours that end a paint name with no 色. 金 and 米 would also end 定金 and 小米. */
export const PAINT_ENDING = '[白黑灰银蓝红绿紫青橙粉棕]';
const OTHER_PART = buildAlternation(
  '内 内饰 座椅 真皮 皮 卡钳 轮毂 轮 车顶 顶 拉花 牌 标 队服 安全带 中网 饰板 氛围灯 interior leather seats wheels roof plate',
);
const NOT_ANOTHER_PART = `(?!(?:色?的?| (?=[a-z]))${OTHER_PART})`;
const NOT_INTERIOR = `(?<!${OTHER_PART}(?:颜色|配色)?[是为选的了 :]{0,3}${HAN}{0,2})`;

const LABEL = buildLabelSource('颜色 外观/内饰 外观/内饰颜色 外观色 车身色 车色 车漆 外观 外色');
const PAINT = `${HAN}{0,4}?${COLOUR}(?:/${COLOUR})?色?`;
const PAINT_END = `(?=${TOKEN_END}|[外车配]|[^色]内)`;
const LABELLED_COLOUR = regex`(?<=${NOT_INTERIOR}${LABEL})${PAINT}${PAINT_END}${NOT_ANOTHER_PART}`;
const PLAIN_COLOUR = regex`${NOT_INTERIOR}[深浅]?${COLOUR}色${NOT_ANOTHER_PART}`;
const PAINT_NAME = regex`${NOT_INTERIOR}${HAN}{2,8}${PAINT_ENDING}(?=${TOKEN_END}|外观|车漆|车身|现车|配)${NOT_ANOTHER_PART}`;
const COLOUR_PAIR = regex`${PAINT_ENDING}(?=外.{1,2}内)|(?<=外)${PAINT_ENDING}(?=内)`;
const ENGLISH_SHADE = buildAlternation(
  'pearl metallic midnight deep dark light matte alpine mineral obsidian',
);
const ENGLISH_PATTERNS = [
  regex`(?<=${buildLabelSource('colour color exterior paint')}(?<=: ?))(?:[a-z]{3,12} )?${ENGLISH_COLOUR}`,
  regex`(?:${ENGLISH_SHADE} )?${ENGLISH_COLOUR}${NOT_ANOTHER_PART}`,
];

const NAME_BOUNDARY = regex`${buildAlternation('现车 颜色 外观 车身 选的 选了 定的 订的 提的 一台 一辆 运动 皓夜')}|[的了是有要选款版型为]`;
const NOT_A_PAINT = regex`(?:明白|小白|坦白|直白|空白|网红|分红|眼红|很红|拉黑|天黑|太黑|真黑|收银|吃灰|落灰|圈粉|[米迪果]粉|长青|年青|[不很太挺都也还内])`;
const MAX_PAINT_NAME_LENGTH = 5;

function findPaintName(text: string, pattern: RegExp): Finding<string> | undefined {
  return findAll(text, pattern, keepToken)
    .map(name => trimNameStart(name, NAME_BOUNDARY))
    .find(
      ({ value }) =>
        value !== '' &&
        value.replace(/\/.*|色/, '').length <= MAX_PAINT_NAME_LENGTH &&
        !hasMatch(value, NOT_A_PAINT),
    );
}

/** The exterior colour, as written. */
export function extractColour(text: string): Findings {
  const mentions = [
    findPaintName(text, PAINT_NAME),
    findFirst(text, [PLAIN_COLOUR, COLOUR_PAIR], keepToken),
  ];
  const [firstMention] = mentions
    .filter(mention => mention !== undefined)
    .sort((first, second) => first.start - second.start);
  return {
    colour:
      findPaintName(text, LABELLED_COLOUR) ??
      firstMention ??
      findFirst(text, ENGLISH_PATTERNS, keepToken),
  };
}
