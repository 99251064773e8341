export const GRID_COLUMNS = 2;

/**
 * Media, newest first, as the rows of one flat list: a `day` for each date, with the first moment
 * at which any of it expires, then its `tiles`.
 */
export function gridRows(media) {
  const rows = [];
  let day;
  let tiles;
  for (const item of media) {
    if (item.date !== day?.date) {
      day = { id: `day ${item.id}`, type: 'day', date: item.date, count: 0 };
      rows.push(day);
    }
    if (day.count % GRID_COLUMNS === 0) {
      tiles = { id: item.id, type: 'tiles', items: [] };
      rows.push(tiles);
    }
    tiles.items.push(item);
    day.count += 1;
    day.expiresAt = item.expiresAt;
  }
  return rows;
}
