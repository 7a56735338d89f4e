import { parseMoney } from '../../../../common/parsers/money';
import type { ExtraCost } from '../../../../common/records/types';
import type { Language } from '../../../types/language';
import { createLabel } from './types';

const MONTHLY_SUFFIX = createLabel('/月', '/month');
const MONTHLY_SUFFIX_PATTERN = /\s*\/\s*(?:月|month)$/i;
const SPECIAL_CHARACTER_PATTERN = /[":：;；]|^\s|\s$/;
const COST_PATTERN = /^\s*(?:"((?:[^"]|"")*)"|([^":：;；]+))[:：]([^;；]{1,50})(?:[;；]|$)/;

/** Writes `装潢: 3000; 停车: 400/月`. A label with a separator in it is quoted as in CSV. */
export function formatExtraCosts(costs: ExtraCost[], language: Language): string {
  return costs
    .map(({ label, amount, period }) => {
      const labelText = SPECIAL_CHARACTER_PATTERN.test(label)
        ? `"${label.replace(/"/g, '""')}"`
        : label;
      return `${labelText}: ${amount}${period === 'monthly' ? MONTHLY_SUFFIX[language] : ''}`;
    })
    .join('; ');
}

export function parseExtraCosts(text: string): ExtraCost[] | null {
  const costs: ExtraCost[] = [];
  let remainingText = text.trim();
  while (remainingText !== '') {
    const match = COST_PATTERN.exec(remainingText);
    if (!match) return null;
    const [costText, quotedLabel, plainLabel, amountText] = match;
    const amount = parseMoney(amountText.trim().replace(MONTHLY_SUFFIX_PATTERN, ''));
    if (amount === null) return null;
    costs.push({
      label: quotedLabel?.replace(/""/g, '"') ?? plainLabel.trim(),
      amount,
      period: MONTHLY_SUFFIX_PATTERN.test(amountText.trim()) ? 'monthly' : 'once',
    });
    remainingText = remainingText.slice(costText.length).trimStart();
  }
  return costs;
}
