import {
  formatAmount,
  formatInteger,
  formatRomeTime,
  type Language,
  languageSchema,
  parseRomeMonth,
  TIME_PATTERN,
} from '@corsia/domain';
import { useTranslation } from 'react-i18next';

export interface Formatters {
  language: Language;
  formatAmount: (cents: number) => string;
  formatInteger: (value: number) => string;
  formatDate: (epochMs: number) => string;
  formatDateTime: (epochMs: number) => string;
  /** `month` is `YYYY-MM`. */
  formatMonth: (month: string) => string;
  formatTime: (epochMs: number) => string;
}

/** Every instant is shown in Italy time. */
export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  const language = languageSchema.parse(i18n.language);
  return {
    language,
    formatAmount: cents => formatAmount(cents, language),
    formatInteger: value => formatInteger(value, language),
    formatDate: epochMs => formatRomeTime(epochMs, 'D MMM YYYY', language),
    formatDateTime: epochMs =>
      formatRomeTime(epochMs, `D MMM YYYY, ${TIME_PATTERN}`, language),
    formatMonth: month =>
      formatRomeTime(parseRomeMonth(month), 'MMMM YYYY', language),
    formatTime: epochMs => formatRomeTime(epochMs, TIME_PATTERN),
  };
}
