/** The most stops in a generated plan, the meal among them. */
export const MAX_PLANNED_STOPS = 12;
/** The most that a guest can bring a plan up to by adding their own. */
export const MAX_STOPS = 30;
