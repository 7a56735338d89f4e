import { parsePowerType } from '../../../../common/parsers/words';
import type { PowerType } from '../../../../common/records/enums';
import type { Findings } from '../fields';
import { findAll, findFirst } from '../text/findings';
import { buildAlternation, buildSeparatedLabelSource, regex } from '../text/patterns';

const LABEL = buildSeparatedLabelSource(
  '能源类型 动力类型 燃料类型 燃油类型 燃料形式 能源 fuel fuel_type',
);
const LABELLED_TYPE = regex`${LABEL}([^\s，,。|]{2,14})`;

const POWER_TYPE = buildAlternation(`
  增程 插电 插混 双擎e+ dm-i dmi dm-p em-i em-p hi4 phev erev 轻混 油电混合 油混 汽油电驱 双擎 hev
  e-power 纯电 ev bev 汽油 燃油版 燃油车 plug-in range_extender extended-range hybrid electric
  petrol gasoline
`);
const OTHER_CAR_LEAD_IN = buildAlternation('比 不是 不选 不买 开 之前的 以前的');
/** 纯电续航 and 纯电模式 describe a plug-in hybrid as well. */
const FEATURE = buildAlternation('续航 模式 行驶 里程 能跑 可以 seat seats range tailgate motor');
const MENTION = regex`(?<!${OTHER_CAR_LEAD_IN})${POWER_TYPE}(?! ?${FEATURE}|[ :]?\d{2,3} ?(?:公里|km)续)`;

/** A plug-in hybrid is also called electric and has a petrol engine, so the narrowest type wins. */
const PRECEDENCE: PowerType[] = ['erev', 'phev', 'hev', 'bev', 'petrol'];

export function extractPowerType(text: string): Findings {
  const mentions = findAll(text, MENTION, word => parsePowerType(word.replace('油混', '油电')));
  return {
    powerType:
      findFirst(text, [LABELLED_TYPE], parsePowerType) ??
      PRECEDENCE.map(type => mentions.find(mention => mention.value === type)).find(Boolean),
  };
}
