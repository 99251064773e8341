import { walkingMinutes } from '../../../core/router';

function distanceText(metres) {
  const rounded = Math.round(metres / 5) * 5;
  return rounded < 1000 ? `${rounded} m` : `${(metres / 1000).toFixed(1)} km`;
}

export const walkText = (metres) => `${walkingMinutes(metres)} min walk · ${distanceText(metres)}`;

export const straightLineText = (metres) => `${distanceText(metres)} in a straight line`;
