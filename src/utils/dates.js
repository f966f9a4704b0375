import {isThisYear} from 'date-fns/isThisYear';
import {isToday} from 'date-fns/isToday';
import {isYesterday} from 'date-fns/isYesterday';

/** A moment as a list shows it: "Today, 9:41 AM", or just the date once it is older. */
export function describeMoment(date) {
  if (isToday(date) || isYesterday(date)) {
    const time = date.toLocaleTimeString(undefined, {
      hour: 'numeric',
      minute: '2-digit',
    });
    return `${isToday(date) ? 'Today' : 'Yesterday'}, ${time}`;
  }
  const year = isThisYear(date) ? undefined : 'numeric';
  return date.toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'short',
    year,
  });
}
