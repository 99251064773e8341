import {
  mdiBabyBottleOutline,
  mdiBalloon,
  mdiCameraOutline,
  mdiCandyOutline,
  mdiCashMultiple,
  mdiCoffeeOutline,
  mdiCupWater,
  mdiDramaMasks,
  mdiFerrisWheel,
  mdiGate,
  mdiGhostOutline,
  mdiGiftOutline,
  mdiGlassCocktail,
  mdiHamburger,
  mdiHorseVariant,
  mdiHumanMaleFemale,
  mdiIceCream,
  mdiInformationOutline,
  mdiLightningBolt,
  mdiLockerMultiple,
  mdiMedicalBag,
  mdiParking,
  mdiPaw,
  mdiRocketLaunchOutline,
  mdiShoppingOutline,
  mdiSilverwareForkKnife,
  mdiSlide,
  mdiTrain,
  mdiVolumeOff,
  mdiWaves,
} from '@mdi/js';

import { kindLabel, PLACE_TYPES } from '../../../core/placeCategories';

const TYPE_LOOKS = {
  ride: { icon: mdiFerrisWheel, tone: 'orange' },
  show: { icon: mdiDramaMasks, tone: 'violet' },
  dining: { icon: mdiSilverwareForkKnife, tone: 'green' },
  shop: { icon: mdiShoppingOutline, tone: 'gold' },
  service: { icon: mdiInformationOutline, tone: 'navy' },
};

const CATEGORY_ICONS = {
  coaster: mdiRocketLaunchOutline,
  thrill: mdiLightningBolt,
  water: mdiWaves,
  dark: mdiGhostOutline,
  family: mdiHorseVariant,
  kids: mdiBalloon,
  transport: mdiTrain,
  play: mdiSlide,
  animal: mdiPaw,
  quick: mdiHamburger,
  cafe: mdiCoffeeOutline,
  snack: mdiIceCream,
  bar: mdiGlassCocktail,
  gifts: mdiGiftOutline,
  sweets: mdiCandyOutline,
  photo: mdiCameraOutline,
  toilets: mdiHumanMaleFemale,
  firstAid: mdiMedicalBag,
  entrance: mdiGate,
  lockers: mdiLockerMultiple,
  atm: mdiCashMultiple,
  babyCare: mdiBabyBottleOutline,
  drinkingWater: mdiCupWater,
  quietRoom: mdiVolumeOff,
  parking: mdiParking,
};

/** `{icon, tone, label}`: the colour tells the type of place, and the icon its category. */
export function lookOf(place) {
  const { icon, tone } = TYPE_LOOKS[place.type];
  return { icon: CATEGORY_ICONS[place.category] ?? icon, tone, label: kindLabel(place) };
}

/** Options for a ChipChoice: "All", whose value is null, then the five types. */
export const PLACE_TYPE_CHOICES = [
  { value: null, title: 'All' },
  ...Object.entries(PLACE_TYPES).map(([value, { plural }]) => ({
    value,
    title: plural,
    icon: TYPE_LOOKS[value].icon,
  })),
];

/** "Roller coaster · Harbour Gate" */
export const whatAndWhere = (place) => [kindLabel(place), place.area].filter(Boolean).join(' · ');
