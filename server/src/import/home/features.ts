import {
  parseBoolean,
  parseDecoration,
  parseIsOnlyHome,
  parseOwnershipYears,
} from '../../../../common/parsers/words';
import type { Findings } from '../fields';
import { findFirst, findFirstCue } from '../text/findings';
import {
  buildAlternation,
  buildLabelSource,
  buildSeparatedLabelSource,
  COUNT,
  regex,
  TOKEN_END,
  TOKEN_START,
} from '../text/patterns';

/** In a chat, 满五了吗 and 有电梯没 ask and state nothing. */
const NOT_A_QUESTION = `(?!年?(?:唯一)?[房的了]?(?:[吗么?]|没有?${TOKEN_END}))`;

const DECORATION = buildAlternation(`
  毛坯 毛胚 清水房 未装修 简装 简装修 简单装修 普装 普通装修 精装 精装修 豪装 豪华装修 renovated basic_decoration unfinished bare_shell
`);
const DECORATION_PATTERNS = [
  regex`${buildLabelSource('装修情况 装修状况 装修程度 装修 decoration')}(${DECORATION}|豪华)`,
  regex`(?<=\| ?)(${DECORATION})${TOKEN_END}`,
  regex`(?<![非可]|不是|需要?)(${DECORATION})${NOT_A_QUESTION}`,
  regex`(luxury) (?:decor|renovat|fit-?out|finish)`,
];

const ELEVATOR_ANSWER = regex`(?<![有带没]|(?<!有)无)${buildSeparatedLabelSource('电梯 elevator lift')}(有|无|没有|是|否|yes|no)${TOKEN_END}`;
const NO_ELEVATOR = buildAlternation(`
  无电梯 没电梯 没有电梯 不带电梯 非电梯 步梯 楼梯房 步行梯 爬楼梯 爬楼 no_elevator no_lift walk-up without_elevator without_lift
  without_an_elevator without_a_lift
`);
const ELEVATOR_REPLY = regex`(?<=电梯[吗么没]?\??\n[^\n:]{1,4}: ?)(没有|有)`;
const ELEVATOR_CUES = [
  [
    regex`(?<!有|不用|不必|无需|免)${NO_ELEVATOR}|(?<=[楼层])楼梯|楼梯(?=${COUNT}[楼层]|[低中高]楼?层)`,
    false,
  ],
  // A bare label (配备电梯 暂无数据) and a planned elevator (可加装电梯) say nothing about today.
  [
    regex`(?<![装无]|是否.{0,2})[有带]?电梯${NOT_A_QUESTION}房?(?![\s:]{0,2}(?:暂无|未知|-)|费|加装|规划)`,
    true,
  ],
  [regex`${buildAlternation('elevator lift')}`, true],
] as const;

const HOLDING_PERIOD = '[未不没]?满 ?[两二三四五2-5](?:年|(?![\\d十百千万室房居]|\\.\\d)|(?=房本))';
const NOT_YET = buildAlternation('是否 不是 即将 快 快要 马上 将 明年 年底 月 月份 月底 差 才');
const OWNERSHIP_PATTERNS = [
  regex`${buildLabelSource('房屋年限 房本年限 产证年限 年限')}(${HOLDING_PERIOD})`,
  regex`(?<!${NOT_YET}就?|[未不没])(${HOLDING_PERIOD})${NOT_A_QUESTION}`,
];
const REGIONAL_OWNERSHIP = regex`(?:证|本|已)过([两二五25])年?`;

const ONLY_HOME_ANSWER = regex`${buildLabelSource('唯一住房 是否唯一 是否唯一住房')}(是|否)`;
const ONLY_HOME_PATTERNS = [
  regex`(?:不是?|非)唯一`,
  regex`(?<=[满过] ?[两二三四五2-5]年?[ ,，、且]?|家庭)唯一${NOT_A_QUESTION}`,
  regex`(?<!是否)唯一(?:住房|住宅|一套住房)|${TOKEN_START}唯一${TOKEN_END}|only home`,
];

export function extractDecoration(text: string): Findings {
  return { decoration: findFirst(text, DECORATION_PATTERNS, parseDecoration) };
}

export function extractElevator(text: string): Findings {
  return {
    hasElevator:
      findFirst(text, [ELEVATOR_ANSWER, ELEVATOR_REPLY], parseBoolean) ??
      findFirstCue(text, ELEVATOR_CUES),
  };
}

/** The seller's holding period and whether it is their only home, which decide the sale taxes. */
export function extractOwnership(text: string): Findings {
  return {
    ownershipYears:
      findFirst(text, OWNERSHIP_PATTERNS, parseOwnershipYears) ??
      findFirst(text, [REGIONAL_OWNERSHIP], yearCount => parseOwnershipYears(`满${yearCount}`)),
    isSellersOnlyHome:
      findFirst(text, [ONLY_HOME_ANSWER], parseBoolean) ??
      findFirst(text, ONLY_HOME_PATTERNS, parseIsOnlyHome),
  };
}
