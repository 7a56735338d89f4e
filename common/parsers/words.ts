import type {
  BodyType,
  Decoration,
  ListingStatus,
  LoanRateType,
  OwnershipYears,
  PowerType,
  RentalType,
} from '../records/enums';
import { findInVocabulary, type Vocabulary } from './text';

const BOOLEAN_WORDS: Vocabulary<boolean> = [
  [/^(?:是|有|对|yes|y|true|1|1\.0|✓|√)$/, true],
  [/^(?:否|无|没有|不是|no|n|false|0|0\.0|✗|×)$/, false],
];

const ELEVATOR_WORDS: Vocabulary<boolean> = [
  [/(?:无|没有?|不带|非|未配备?)电梯|步梯|楼梯房|\bno (?:elevator|lift)|walk-?up/, false],
  [/电梯|\b(?:elevator|lift)\b/, true],
];

const DECORATION_WORDS: Vocabulary<Decoration> = [
  [/毛[坯胚]|清水房|未装修|\b(?:bare|unfinished|rough)\b/, 'bare'],
  [/豪华?装|^豪华$|\bluxury\b/, 'luxury'],
  [/精装|\b(?:renovated|refined)\b/, 'renovated'],
  [/简单?装|普通?装|\b(?:basic|simple)\b/, 'basic'],
];

const OWNERSHIP_WORDS: Vocabulary<OwnershipYears> = [
  [/[未不没]满 ?[两二2]|\bunder ?(?:2|two)/, 'under2'],
  [/(?<![未不没])满 ?[五5]|\bover ?(?:5|five)|\b5\+? years/, 'over5'],
  [/(?<![未不没])满 ?[两二三四234]|\bover ?(?:2|two)|\b2\+? years/, 'over2'],
];

const ONLY_HOME_WORDS: Vocabulary<boolean> = [
  [/(?:不是?|非)唯一/, false],
  [/唯一|\bonly home\b/, true],
];

const RENTAL_TYPE_WORDS: Vocabulary<RentalType> = [
  [/合租|\bshared\b/, 'shared'],
  [/整租|整套|\b(?:whole|entire)\b/, 'whole'],
  [/主卧|次卧|单间|床位/, 'shared'],
];

const POWER_TYPE_WORDS: Vocabulary<PowerType> = [
  [/增程|\b(?:erev|reev)\b|range[ -]extender|extended[ -]range/, 'erev'],
  [/插电|插混|双擎e\+|\b(?:phev|dm-?[ip]|em-[ip]|hi4)\b|plug-?in/, 'phev'],
  [/轻混|48v|mild[ -]hybrid/, 'petrol'],
  [/油电|汽油电驱|双擎|\b(?:hev|e-power|hybrid)\b/, 'hev'],
  [/纯电(?!续航)|^电动(?:汽?车)?$|\b(?:bev|ev|electric)\b/, 'bev'],
  [/汽油|燃油|^油车$|\b(?:petrol|gasoline|gas)\b/, 'petrol'],
];

const BODY_TYPE_WORDS: Vocabulary<BodyType> = [
  [/suv|越野/, 'suv'],
  [/mpv|商务车|\bminivan\b/, 'mpv'],
  [/皮卡|\bpick-?up\b/, 'pickup'],
  [/跑车|敞篷|\b(?:sports|coupe|convertible)\b/, 'sports'],
  [/旅行|猎装|\b(?:wagon|estate)\b/, 'wagon'],
  [/掀背|\bliftback\b/, 'liftback'],
  [/两厢|\bhatchback\b/, 'hatchback'],
  [/三厢|轿车|\b(?:sedan|saloon)\b/, 'sedan'],
];

const CONDITION_WORDS: Vocabulary<boolean> = [
  [/^(?:二手车?|used|second-?hand|pre-?owned)$/, true],
  [/^(?:全?新车?|new)$/, false],
];

const STATUS_WORDS: Vocabulary<ListingStatus> = [
  [/^(?:待看[房车]?|想看|未看|to ?view)$/, 'toView'],
  [/^(?:已看[房车过]?|看过|viewed)$/, 'viewed'],
  [/^(?:已?(?:入围|收藏)|候选|备选|心仪|shortlist(?:ed)?)$/, 'shortlisted'],
  [/^(?:已?(?:排除|淘汰|放弃)|不考虑|rejected)$/, 'rejected'],
];

const LOAN_RATE_TYPE_WORDS: Vocabulary<LoanRateType> = [
  [/费率|等本等息|\bflat\b/, 'flat'],
  [/等额本息|年利率|年化|\bamorti[sz]ed\b/, 'amortised'],
];

// Each parser finds its term in a short text, such as a cell or a tag, or else returns null.

export function parseBoolean(text: string): boolean | null {
  return findInVocabulary(text, BOOLEAN_WORDS);
}

export function parseHasElevator(text: string): boolean | null {
  return findInVocabulary(text, ELEVATOR_WORDS);
}

export function parseDecoration(text: string): Decoration | null {
  return findInVocabulary(text, DECORATION_WORDS);
}

export function parseOwnershipYears(text: string): OwnershipYears | null {
  return findInVocabulary(text, OWNERSHIP_WORDS);
}

export function parseIsOnlyHome(text: string): boolean | null {
  return findInVocabulary(text, ONLY_HOME_WORDS);
}

export function parseRentalType(text: string): RentalType | null {
  return findInVocabulary(text, RENTAL_TYPE_WORDS);
}

/** A bare 混动 can be a hybrid or a plug-in hybrid, so it gives null. */
export function parsePowerType(text: string): PowerType | null {
  return findInVocabulary(text, POWER_TYPE_WORDS);
}

export function parseBodyType(text: string): BodyType | null {
  return findInVocabulary(text, BODY_TYPE_WORDS);
}

export function parseIsUsed(text: string): boolean | null {
  return findInVocabulary(text, CONDITION_WORDS);
}

export function parseStatus(text: string): ListingStatus | null {
  return findInVocabulary(text, STATUS_WORDS);
}

export function parseLoanRateType(text: string): LoanRateType | null {
  return findInVocabulary(text, LOAN_RATE_TYPE_WORDS);
}
