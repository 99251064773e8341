import { useTextScale } from '../device/textSize';

const LARGE_FROM = 1.5;

/** Whether the guest's text is so large that it needs the room that decoration takes. */
export const useLargeText = () => useTextScale() >= LARGE_FROM;
