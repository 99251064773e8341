import { TABS } from '../config/tabs';
import { crashProof } from './crashProof';
import { onDemand } from './onDemand';
import { ROUTES } from './routes';

const all = Object.entries(ROUTES).map(([name, route]) => ({
  ...route,
  name,
  screen: crashProof(route.title, route.screen ?? onDemand(route.title, route.load)),
}));
const isTab = ({ name }) => TABS.some((tab) => tab.name === name);

export const TAB_SCREENS = all.filter(isTab);
export const PUSHED_SCREENS = all.filter((route) => !isTab(route));
