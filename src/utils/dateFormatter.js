import {
  formatRocPeriod,
  formatTaipeiTime,
  getDayStart,
  getPeriodDayRange,
} from '@palmtill/domain';
import { enUS } from 'date-fns/locale/en-US';
import { zhTW } from 'date-fns/locale/zh-TW';

const DAY_LENGTH = 'yyyy-MM-dd'.length;

const PATTERNS_BY_LANGUAGE = {
  en: {
    locale: enUS,
    date: 'MMM d, yyyy',
    day: 'EEEE, MMMM d',
    monthDay: 'MMMM d',
    shortMonthDay: 'MMM d',
    sameMonthRangeEnd: 'd',
    weekday: 'EEE',
    yearMonth: 'MMM yyyy',
  },
  'zh-TW': {
    locale: zhTW,
    date: 'yyyy/M/d',
    day: 'M月d日 EEEE',
    monthDay: 'M月d日',
    shortMonthDay: 'M/d',
    sameMonthRangeEnd: 'M/d',
    weekday: 'EEEEE',
    yearMonth: 'yyyy年M月',
  },
};

/**
 * Creates the date formatters of `language`. Each shows Taipei time and takes a `Date`, a
 * timestamp, an ISO string or a `yyyy-MM-dd` day.
 */
export function createDateFormatter(language) {
  const { locale, ...patterns } = PATTERNS_BY_LANGUAGE[language];

  function applyPattern(value, pattern) {
    const date = value.length === DAY_LENGTH ? getDayStart(value) : value;
    return formatTaipeiTime(date, pattern, { locale });
  }

  function formatDateRange({ from, to }) {
    const isSame = (pattern) => applyPattern(from, pattern) === applyPattern(to, pattern);
    if (isSame('yyyyMMdd')) {
      return applyPattern(from, patterns.shortMonthDay);
    }
    const startPattern = isSame('yyyy') ? patterns.shortMonthDay : patterns.date;
    const endPattern = isSame('yyyyMM') ? patterns.sameMonthRangeEnd : startPattern;
    return `${applyPattern(from, startPattern)} – ${applyPattern(to, endPattern)}`;
  }

  function formatPeriod(period) {
    if (language === 'zh-TW') {
      return formatRocPeriod(period);
    }
    const { from, to } = getPeriodDayRange(period);
    return `${applyPattern(from, 'MMM')} – ${applyPattern(to, patterns.yearMonth)}`;
  }

  return {
    formatDate: (value) => applyPattern(value, patterns.date),
    formatDay: (value) => applyPattern(value, patterns.day),
    formatMonth: (value) => applyPattern(value, 'MMM'),
    formatYearMonth: (value) => applyPattern(value, patterns.yearMonth),
    formatMonthDay: (value) => applyPattern(value, patterns.monthDay),
    formatShortMonthDay: (value) => applyPattern(value, patterns.shortMonthDay),
    formatWeekday: (value) => applyPattern(value, patterns.weekday),
    formatTime: (value) => applyPattern(value, 'HH:mm'),
    formatDateTime: (value) => applyPattern(value, `${patterns.date} HH:mm`),
    formatDateRange,
    formatPeriod,
  };
}
