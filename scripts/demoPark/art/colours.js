import { mix } from './svg.js';

export const INK = '#1f2547';
export const NAVY = '#173b6c';
export const BLUE = '#2f7fd0';
export const AQUA = '#7fd8e0';
export const TEAL = '#14908f';
export const GREEN = '#3f9c55';
export const LIME = '#9acb4f';
export const GOLD = '#ffc53d';
export const BRASS = '#d99a2b';
export const ORANGE = '#f28c28';
export const RED = '#e0403a';
export const PINK = '#f78fb0';
export const PLUM = '#7a3f98';
export const TAN = '#dba468';
export const WOOD = '#96562f';
export const BARK = '#56332a';
export const STONE = '#9aa3b8';
export const GLOW = '#ffe79a';
export const CREAM = '#fff3da';
export const WHITE = '#ffffff';

export const BRIGHTS = [RED, GOLD, TEAL, PINK, BLUE, ORANGE];
export const SKINS = ['#f6c9a0', '#8d5738', '#e0a473', '#fbd9bd', '#b4764a'];

export const dark = (colour, share = 0.25) => mix(colour, INK, share);
export const light = (colour, share = 0.35) => mix(colour, WHITE, share);
