import { useTranslation } from 'react-i18next';

import { FORMATTERS, type Formatters } from '../i18n/formatters';
import type { Language } from '../types/language';

export function useFormatters(): Formatters {
  return FORMATTERS[useTranslation().i18n.language as Language];
}
