import type { Findings, ImportKey } from '../fields';
import { hasMatch, maskSpans } from '../text/findings';
import { regex } from '../text/patterns';
import { extractColour } from './colour';
import { extractDealer } from './dealer';
import { extractLoan } from './loan';
import { extractModel } from './model';
import { extractPerformance } from './performance';
import { extractPowerType } from './powerType';
import { extractCarPrices } from './prices';
import { extractUsage } from './usage';

const CAR_TRADE_TERM = regex`裸车|落地|指导价|购置税|上牌|提车|车型[\s:]|表显|车况|msrp|mileage`;
const PARTS_OFFER = regex`拆车件|拆下来的|^(?:转让|出售?)[^，,。\s]{0,6}(?:轮胎|轮毂|脚垫|充电桩)`;
const OFFER_KEYS: ImportKey[] = ['salePrice', 'guidePrice', 'discount'];
const DETAIL_KEYS: ImportKey[] = ['modelYear', 'trim', 'isUsed', 'powerKw', 'rangeKm', 'insurance'];

/** A brand alone is no listing, because 小米 also makes phones and 大众 also means the public. */
function isCarListing(text: string, findings: Findings): boolean {
  const hasAny = (keys: ImportKey[]): boolean => keys.some(key => findings[key]);
  if (hasMatch(text, PARTS_OFFER)) return false;
  const hasTradeTerm = hasMatch(text, CAR_TRADE_TERM);
  if (findings.series) return hasAny(OFFER_KEYS) || hasAny(DETAIL_KEYS) || hasTradeTerm;
  return hasAny(OFFER_KEYS) && (hasTradeTerm || (hasAny(['brand']) && hasAny(DETAIL_KEYS)));
}

export function extractCar(text: string): Findings {
  const model = extractModel(text);
  // The figures in a name, such as 坦克300 or 530Li, are neither prices nor distances.
  const textWithoutName = maskSpans(text, [model.series, model.trim]);
  const usage = extractUsage(textWithoutName);
  const findings = {
    ...model,
    ...usage,
    ...extractCarPrices(maskSpans(textWithoutName, [usage.mileageKm]), usage.isUsed !== undefined),
    ...extractPowerType(text),
    ...extractPerformance(textWithoutName),
    ...extractColour(textWithoutName),
    ...extractDealer(text),
    ...extractLoan(textWithoutName),
  };
  return isCarListing(text, findings) ? findings : {};
}
