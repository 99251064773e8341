/** A fix from the phone or the browser, as `{lat, lng, accuracyM}`. */
export const positionOf = ({ coords }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy ?? 0,
});
