import { newsResource } from '../stores/guide';
import { dateText } from '../utils/dateText';
import { useParkClock } from './useParkClock';
import { useResource } from './useResource';

function datesOf({ startsAt, endsAt }, parkTime) {
  const [from, to] = [startsAt, endsAt].map((instant) => parkTime.local(instant).date);
  const last = dateText(to, 'd MMM yyyy');
  if (from === to) return last;
  const sameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${dateText(from, sameYear ? 'd MMM' : 'd MMM yyyy')} – ${last}`;
}

/** `{status, items}`: the news that has not ended, offline too, each with its `dates` in words. */
export function useNews() {
  const status = useResource(newsResource);
  const { parkTime, now } = useParkClock();
  const items = (status.data ?? [])
    .filter(({ endsAt }) => Date.parse(endsAt) >= now)
    .map((item) => ({ ...item, dates: parkTime ? datesOf(item, parkTime) : '' }));
  return { status, items };
}
