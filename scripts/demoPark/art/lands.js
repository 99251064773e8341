// The backdrop of each land. The origin is on the ground in the middle of the picture, which runs
// from -400 to 400 across and from -480 to 80 down; a square crop keeps -280 to 280.
import { CREAM, dark, GLOW, GOLD, light, ORANGE, RED, WHITE } from './colours.js';
import { cloud, fern, flower, palm, pine, sparkle, toadstool, tree } from './nature.js';
import { cog, lamp } from './props.js';
import {
  at,
  blend,
  both,
  dot,
  fade,
  flip,
  glow,
  line,
  mix,
  oval,
  rect,
  shape,
  times,
} from './svg.js';

function harbourScenery({ far, mid, ground, near }) {
  const lighthouse = [
    shape('M-15 0L-9-84H9L15 0Z', CREAM),
    rect(-12, -54, 24, 18, RED),
    rect(-8, -98, 16, 14, GOLD),
    shape('M-14-98L0-114L14-98Z', RED),
  ];
  return [
    shape('M-400-200Q-320-215-250-160T-90-110H-400ZM400-150Q320-160 240-110H400Z', far),
    at(-325, -192, 1, lighthouse),
    rect(-400, -112, 800, 112, mid),
    line('M-370-84h70m60 20h50m380-24h60m30 26h80', light(mid, 0.5), 4),
    at(320, -100, 1, shape('M0-66V-12H-32ZM5-54V-12H28ZM-30-7H30L20 4H-20Z', WHITE)),
    rect(-400, -32, 800, 112, ground),
    rect(-400, -40, 800, 10, mix(ground, near, 0.3)),
  ];
}

const coveScenery = ({ far, mid, ground, near }) => [
  shape(
    'M-400-330L-340-350L-290-280L-250-270L-200-170L-120-110H-400ZM400-240L340-260L300-190L250-170L210-110H400Z',
    far,
  ),
  shape('M-400-230L-350-210L-320-150L-260-110H-400Z', dark(far, 0.2)),
  rect(-400, -112, 800, 112, mid),
  line('M-330-80h60m400-8h70m50 24h90', light(mid, 0.5), 4),
  shape('M-400-44Q-200-16 0-32T400-38V80H-400Z', CREAM),
  shape('M-400-34Q-200-8 0-24T400-26V80H-400Z', ground),
  flip(at(-385, 40, 1.45, palm(near))),
  shape('M-400 80V-10L-356-24L-316 20L-284 30L-256 80Z', near),
];

const peakScenery = ({ far, mid, ground, near }) => [
  glow(-215, -340, 90, ORANGE),
  shape('M-480-100Q-300-220-255-340H-175Q-110-190 60-130L250-230L310-190L400-250V0H-480Z', far),
  shape(
    'M-255-340H-175L-162-312Q-180-322-182-300V-274a8 8 0 0 1-16 0V-300q-8-16-16 0V-236a9 9 0 0 1-18 0V-300Q-240-322-270-304Z',
    ORANGE,
  ),
  shape('M-400-130L-320-170L-220-90L-60-120L120-70L290-140L400-100V0H-400Z', mid),
  rect(-400, -20, 800, 100, ground),
  shape(
    'M-400 80V-70L-366-96L-336-10L-304-20L-270 80ZM400 80V-40L360-56L330 20L300 30L284 80Z',
    near,
  ),
];

function clockworkScenery({ far, mid, ground, near }) {
  const house = (height, colour, window) => [
    shape(`M-46 0V${-height}l46-44 46 44V0ZM18 ${-height}v-54h14v54Z`, colour),
    window && times(2, (row) => both(rect(10, 14 + row * 46 - height, 16, 26, window, 8))),
  ];
  return [
    fade(0.45, at(-350, -250, 1.3, cog(far))),
    [170, 210, 130, 160, 120, 150, 190, 140, 230].map((height, i) =>
      at(i * 96 - 384, 0, 1, house(height, far)),
    ),
    both(at(330, 0, 1.15, house(120, mid, mix(mid, GLOW, 0.7)))),
    rect(-400, -16, 800, 96, ground),
    at(372, 56, 1.2, lamp(near)),
  ];
}

const woodsScenery = ({ far, mid, ground, near }) => [
  rect(-400, -130, 800, 130, far),
  times(6, (i) => at(i * 140 - 350, -70, 1.15 + ((i * 5) % 3) * 0.2, pine(far))),
  both(at(290, -10, 1.2, pine(mid))),
  shape('M-400-40Q0-10 400-44V80H-400Z', ground),
  oval(0, 22, 270, 36, light(ground, 0.14)),
  both(
    shape('M400 80H330Q372 0 366-200Q364-330 290-410L306-424Q350-386 372-330L376-480H400Z', near),
    dot(250, -496, 60, near),
    dot(340, -440, 96, near),
    at(316, 88, 0.9, fern(near)),
  ),
  at(-330, 70, 0.55, toadstool()),
  [
    [-320, -290],
    [326, -220],
    [-300, -130],
    [290, -330],
  ].map(([x, y]) => [glow(x, y, 14), dot(x, y, 4, GLOW)]),
];

const farmScenery = ({ far, mid, ground, near }) => [
  shape('M-400-170Q-260-240-80-160T400-200V0H-400Z', far),
  at(-320, -186, 0.45, tree(near)),
  shape('M-400-90Q-200-150 40-100T400-130V0H-400Z', mid),
  at(335, -92, 0.75, tree(near)),
  both(line('M260-70V-20M320-70V-20M380-70V-20M250-52H400', CREAM, 9)),
  rect(-400, -22, 800, 102, ground),
  both(at(384, 96, 0.9, fern(near)), flower(320, 44, GOLD, ORANGE)),
];

function heavens(time, sky) {
  if (time === 'night') {
    const stars = times(10, (i) =>
      sparkle(((i * 197) % 760) - 380, -460 + ((i * 83) % 210), 4 + (i % 3) * 2),
    );
    return [stars, shape('M330-440a36 36 0 1 0 36 50a32 32 0 0 1-36-50Z', CREAM)];
  }
  const sun =
    time === 'day'
      ? [glow(230, -380, 90, WHITE), dot(230, -380, 40, '#fffbe0')]
      : [glow(90, -220, 260), dot(90, -220, 125, '#fff0b8')];
  return [
    sun,
    at(-250, -380, 1, cloud(light(sky, 0.7))),
    at(310, -290, 0.8, cloud(light(sky, 0.75))),
  ];
}

/**
 * A painter for each light ('day', 'dusk' or 'night') that sets a subject before the scenery.
 * A light lists the top and foot of the sky, then the land's colours from far to near.
 */
function paintersFor(scenery, lights) {
  const painters = Object.entries(lights).map(([time, colours]) => {
    const [top, foot, far, mid, ground, near] = colours.split(' ');
    const backdrop = [
      blend('M-400-480H400V0H-400Z', top, foot),
      heavens(time, top),
      scenery({ far, mid, ground, near }),
    ];
    return [time, (...subject) => [backdrop, subject]];
  });
  return Object.fromEntries(painters);
}

export const harbour = paintersFor(harbourScenery, {
  day: '#4fb2e8 #d8f3f7 #86c5b8 #2f9cc9 #f3d7a4 #173b6c',
  dusk: '#f08a8f #ffe2a8 #c58aa5 #5a7fb8 #e9b98f #33305f',
  night: '#141f52 #5a54a3 #333a7c #232f6e #574f8a #12173a',
});

export const cove = paintersFor(coveScenery, {
  day: '#2fb9c4 #e2f8dc #5aa9a4 #16a0ae #f4d592 #0f4f57',
  dusk: '#f2784b #ffe08f #b8645f #2a8794 #e6b377 #3a2a42',
  night: '#0b2545 #1f7a8c #14506b #0f4361 #4b6f80 #081c30',
});

export const peak = paintersFor(peakScenery, {
  day: '#ffab5e #fff0c4 #cf7c68 #9c4f52 #6b3444 #38203a',
  dusk: '#b83a66 #ffbd66 #96405e #6d2c50 #4a2142 #27152e',
  night: '#1f1440 #b23f4a #52234d #3b1b40 #2c1635 #170d22',
});

export const clockwork = paintersFor(clockworkScenery, {
  day: '#58c0d0 #fff6d8 #b4d3c4 #6fa3a3 #dbb07a #2c3f4d',
  dusk: '#f7a94f #fff3cf #eebd8c #c07f62 #8a5560 #3d2a33',
  night: '#14294a #3f7c8c #2c566e #1e3d57 #474a63 #101d33',
});

export const woods = paintersFor(woodsScenery, {
  day: '#8fd6b4 #f7fad0 #8cc7a0 #57a583 #3f8d63 #16493f',
  dusk: '#8c6cc7 #ffcfc2 #9a83bd #6562a3 #3f6f7a #232c52',
  night: '#161a4d #2f8391 #235a7a #1a4466 #1c5560 #0c1a38',
});

export const farm = paintersFor(farmScenery, {
  day: '#6cc6f2 #e9f9f5 #b5dd8b #f5d75e #86c455 #368a4c',
  dusk: '#ffb0a0 #fff3bd #d9d486 #aec662 #7bb152 #39774a',
});
