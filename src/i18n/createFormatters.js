import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

const DAYS_PER_WEEK = 7;

/**
 * date-fns has no Urdu locale, so names and patterns come from the translations.
 * Each `value` is a Date or an RFC 3339 string, displayed in the device's time zone.
 */
export function createFormatters(t) {
  function formatTime(value) {
    const date = new Date(value);
    const hours = date.getHours();
    const minutes = String(date.getMinutes()).padStart(2, '0');
    return t(`common:dates.times.${getDayPeriod(date)}`, {
      time: `${hours % 12 || 12}:${minutes}`,
    });
  }

  function formatDate(value) {
    const date = new Date(value);
    const parts = {
      day: date.getDate() === 1 ? t('common:dates.firstDay') : date.getDate(),
      month: t(`common:dates.months.${date.getMonth()}`),
      year: date.getFullYear(),
    };
    return isThisYear(date)
      ? t('common:dates.date', parts)
      : t('common:dates.dateWithYear', parts);
  }

  function formatDateTime(value) {
    return t('common:dates.dateTime', {
      date: formatDate(value),
      time: formatTime(value),
    });
  }

  function formatDayHeading(value) {
    if (isToday(value)) {
      return t('common:dates.today');
    }
    return isYesterday(value) ? t('common:dates.yesterday') : formatDate(value);
  }

  function formatRelativeDate(value) {
    const elapsedDays = differenceInCalendarDays(new Date(), value);
    if (elapsedDays === 0) {
      return formatTime(value);
    }
    if (elapsedDays > 1 && elapsedDays < DAYS_PER_WEEK) {
      return t(`common:dates.weekdays.${new Date(value).getDay()}`);
    }
    return formatDayHeading(value);
  }

  function joinMetadata(parts) {
    return parts.filter(Boolean).join(t('common:metadataSeparator'));
  }

  return {
    formatTime,
    formatDate,
    formatDateTime,
    formatDayHeading,
    formatRelativeDate,
    joinMetadata,
  };
}

const DAY_PERIODS = [
  { name: 'lateNight', endHour: 4 },
  { name: 'morning', endHour: 12 },
  { name: 'afternoon', endHour: 17 },
  { name: 'evening', endHour: 20 },
  { name: 'night', endHour: 24 },
];

/** Urdu names the period of the day where English writes "am" or "pm". */
export function getDayPeriod(date) {
  return DAY_PERIODS.find(({ endHour }) => date.getHours() < endHour).name;
}
