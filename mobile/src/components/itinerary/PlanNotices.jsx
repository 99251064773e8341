import { plural } from '../../utils/plural';
import { Notice } from '../Notice';

/** What the guest should know about a plan as a whole. `day` is its ParkDay, when that is known. */
export function PlanNotices({ plan: { stops, prefs }, day, placesById }) {
  const ahead = stops.filter(({ done }) => !done);
  const troubled = ahead.filter(({ problem }) => problem).length;
  const eats = ({ placeId, mealAt }) => mealAt || placesById.get(placeId)?.type === 'dining';
  const unfed = prefs.dining !== 'none' && stops.length > 0 && !stops.some(eats);
  const onlyAMeal = prefs.withChildren && stops.length === 1 && Boolean(stops[0].mealAt);
  return (
    <>
      {day?.closed && (
        <Notice tone="red" text="The park is now closed on this date. Plan another day." />
      )}
      {troubled > 0 && (
        <Notice
          tone="gold"
          text={`${plural(troubled, 'stop needs', 'stops need')} another look. See the notes below.`}
        />
      )}
      {onlyAMeal && (
        <Notice text="With children, rides whose height limit is not known are left out. You can add your own from the guide." />
      )}
      {unfed && <Notice text="This plan has no meal stop. You can add one from the guide." />}
    </>
  );
}
