// What kinds of place there are, what guests call them, and what to assume when a park says no more.

export const PLACE_TYPES = {
  ride: { label: 'Ride', plural: 'Rides', words: 'attraction アトラクション 乗り物' },
  show: { label: 'Show', plural: 'Shows', words: 'entertainment performance ショー' },
  dining: { label: 'Dining', plural: 'Dining', words: 'food eat hungry lunch dinner meal 食事' },
  shop: { label: 'Shop', plural: 'Shops', words: 'store shopping buy 売店 ショップ' },
  service: { label: 'Service', plural: 'Services', words: 'facilities' },
};

const TYPE_DEFAULTS = {
  ride: { thrill: 2, durationMin: 4, typicalWaitMin: 15 },
  show: { thrill: 1, durationMin: 25, typicalWaitMin: 10 },
  dining: { durationMin: 30, typicalWaitMin: 5 },
  shop: { durationMin: 15, typicalWaitMin: 0 },
  service: { durationMin: 5, typicalWaitMin: 0 },
};

const category = (type, label, words, defaults = {}) => ({ type, label, words, defaults });
const ride = (label, words, thrill, durationMin, typicalWaitMin) =>
  category('ride', label, words, { thrill, durationMin, typicalWaitMin });
const dining = (label, words, diningStyle, durationMin) =>
  category('dining', label, words, { diningStyle, durationMin });

/** Each category's `type`, `label`, everyday `words` for search, and `defaults`. */
export const CATEGORIES = {
  coaster: ride('Roller coaster', 'rollercoaster ジェットコースター コースター', 3, 3, 35),
  thrill: ride('Thrill ride', 'scary extreme', 3, 3, 25),
  water: ride('Water ride', 'wet splash flume', 2, 6, 25),
  dark: ride('Dark ride', 'indoor', 1, 6, 20),
  family: ride('Family ride', 'gentle', 1, 4, 15),
  kids: ride("Children's ride", 'kids child toddler', 1, 3, 10),
  transport: ride('Transport', '', 1, 10, 10),
  play: ride('Play area', 'playground games kids children', 1, 15, 0),
  animal: ride('Animals', 'zoo wildlife 動物', 1, 10, 0),
  theatre: category('show', 'Theatre', 'theater stage indoor 劇場'),
  outdoor: category('show', 'Outdoor show', 'open air', { durationMin: 20, typicalWaitMin: 5 }),
  restaurant: dining('Restaurant', 'table sit down レストラン', 'sitDown', 60),
  quick: dining('Quick service', 'fast counter takeaway takeout restaurant', 'quick', 30),
  cafe: dining('Café', 'coffee tea drinks カフェ', 'quick', 20),
  snack: dining('Snacks', 'treats', 'quick', 10),
  bar: dining('Bar', 'pub beer wine drinks', null, 30),
  gifts: category('shop', 'Gifts', 'souvenirs merchandise presents お土産'),
  sweets: category('shop', 'Sweets', 'candy chocolate'),
  photo: category('shop', 'Photos', 'pictures prints'),
  toilets: category(
    'service',
    'Toilets',
    'restroom rest bathroom washroom room lavatory loo wc トイレ お手洗い',
  ),
  firstAid: category('service', 'First aid', 'medical medic nurse doctor emergency hurt 救護室'),
  entrance: category('service', 'Entrance', 'exit gate entry way in out 入口 出口'),
  guestServices: category(
    'service',
    'Guest services',
    'information help desk lost found property relations 案内所',
  ),
  lockers: category('service', 'Lockers', 'bags luggage storage ロッカー'),
  atm: category('service', 'Cash machine', 'atm money cashpoint bank'),
  babyCare: category('service', 'Baby care', 'changing nappy diaper nursing feeding 授乳室'),
  drinkingWater: category('service', 'Drinking water', 'fountain refill bottle tap 水飲み場'),
  quietRoom: category('service', 'Quiet room', 'calm sensory autism break'),
  parking: category('service', 'Parking', 'car lot 駐車場'),
};

export const WHEELCHAIR_LABELS = {
  stay: 'Stay in your wheelchair',
  transfer: 'Transfer from your wheelchair',
  walk: 'Must be able to walk',
};

export const SENSORY_LABELS = {
  loud: 'Loud noise',
  flashing: 'Flashing lights',
  dark: 'Darkness',
  fog: 'Fog or smoke',
  wet: 'You may get wet',
  heights: 'Heights',
  spinning: 'Spinning',
  enclosed: 'Enclosed spaces',
  quiet: 'Calm and quiet',
};

export const THRILL_LABELS = { 1: 'Gentle', 2: 'Moderate', 3: 'Intense' };

/** Rides and shows are what guests queue for, and what a day is planned around. */
export const isAttraction = ({ type }) => type === 'ride' || type === 'show';

/** "Roller coaster", or plain "Ride" for a place with no category. */
export const kindLabel = ({ type, category: id }) => (CATEGORIES[id] ?? PLACE_TYPES[type]).label;

/** `{thrill, durationMin, typicalWaitMin, diningStyle}` for a place that gives none of its own. */
export const defaultsFor = ({ type, category: id }) => ({
  thrill: null,
  diningStyle: null,
  ...TYPE_DEFAULTS[type],
  ...CATEGORIES[id]?.defaults,
});

/** Where a day in the park starts, or undefined when the park lists no entrance. */
export function mainEntrance(places) {
  const entrances = places.filter((place) => place.category === 'entrance');
  return entrances.find(({ name }) => /main/i.test(name)) ?? entrances[0];
}
