import path from 'node:path';

import { CATEGORIES } from '../core/placeCategories.js';
import { CellError, isBlank } from './cells.js';
import { categoryOf, columnOf, COLUMNS, REQUIRED_COLUMNS } from './placeColumns.js';
import { readParkFile } from './readFile.js';
import { readSheet } from './sheet.js';

const PLACES_FILE = 'places.csv';
const MAX_MEGABYTES = 10;
const MAX_PLACES = 5000;
const CM_PER_INCH = 2.54;
const FAR_DEGREES = 0.5;
const QUOTED_LENGTH = 40;

const quoted = (text) =>
  JSON.stringify(text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text);

// These are taken at their word: a ride may be called "Unknown".
const LITERAL_COLUMNS = ['id', ...REQUIRED_COLUMNS];
const isEmpty = (column, text) => (LITERAL_COLUMNS.includes(column) ? !text : isBlank(text));

function readCells(cells, problem) {
  const values = {};
  for (const [column, text] of Object.entries(cells)) {
    try {
      if (!isEmpty(column, text)) values[column] = COLUMNS[column](text);
      else if (REQUIRED_COLUMNS.includes(column)) problem(`${column} is empty.`);
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      problem(`${column} is ${quoted(text)}, but ${error.message}.`);
    }
  }
  return values;
}

function heightCm(values, name, problem) {
  const [cm, inches] = [values[`${name}_cm`], values[`${name}_in`]];
  const converted = inches === undefined ? undefined : inches * CM_PER_INCH;
  if (Math.abs(cm - converted) > CM_PER_INCH) {
    problem(`${name}_cm (${cm}) and ${name}_in (${inches}) disagree.`);
  }
  const height = cm ?? converted;
  return height === undefined ? null : Math.round(height);
}

function categoryFor({ type, category: text }, warning) {
  if (!text || !type) return '';
  const category = categoryOf(text);
  if (CATEGORIES[category]?.type === type) return category;
  const known = Object.keys(CATEGORIES).filter((key) => CATEGORIES[key].type === type);
  warning(`category ${quoted(text)} is ignored. For a ${type}, use one of ${known.join(', ')}.`);
  return '';
}

function placeIn(cells, { problem, warning }) {
  const values = readCells(cells, problem);
  const heightMinCm = heightCm(values, 'height_min', problem);
  const heightMaxCm = heightCm(values, 'height_max', problem) || null;
  if (heightMaxCm && heightMinCm > heightMaxCm) problem('The minimum height is above the maximum.');
  if (isBlank(cells.opens_at ?? '') !== isBlank(cells.closes_at ?? '')) {
    problem('Give both opens_at and closes_at, or neither.');
  }
  const { id, type, name, area, description, lat, lng, thrill, accessibility } = values;
  const { wheelchair, sensory, companion } = values;
  return {
    ...{ id, type, name, area, description, lat, lng, thrill, accessibility },
    category: categoryFor(values, warning),
    heightMinCm,
    heightMaxCm,
    durationMin: values.duration_min && Math.ceil(values.duration_min),
    typicalWaitMin: values.typical_wait_min && Math.round(values.typical_wait_min),
    diningStyle: values.dining_style,
    hours: values.opens_at && { opensAt: values.opens_at, closesAt: values.closes_at },
    access: { wheelchair, sensory, companion },
    vqEnabled: values.vq_enabled,
  };
}

function checkIds(places, { problem }) {
  const rows = new Map();
  for (const { id, row } of places.filter((place) => place.id)) {
    if (rows.has(id)) problem(`The id "${id}" is already used in row ${rows.get(id)}.`, row);
    else rows.set(id, row);
  }
}

const hasPosition = ({ lat, lng }) => lat !== undefined && lng !== undefined;
const median = (values) => values.sort((a, b) => a - b)[Math.floor(values.length / 2)];

function checkPositions(places, { warning }) {
  const middle = ['lat', 'lng'].map((axis) => median(places.map((place) => place[axis])));
  for (const { lat, lng, row } of places) {
    if (Math.hypot(lat - middle[0], lng - middle[1]) > FAR_DEGREES) {
      warning('The place is far from the others. Check the signs and order of lat and lng.', row);
    }
  }
}

/**
 * The partial Places in places.csv, each with its `row`, sound or not. Gives undefined when there is
 * no such file, and null when it cannot be read.
 */
export async function readPlacesCsv(dir, findings) {
  const notes = findings.about(PLACES_FILE);
  const refuse = (cause) => {
    notes.problem(cause);
    return null;
  };
  const { bytes, cause, missing } = await readParkFile(path.join(dir, PLACES_FILE), MAX_MEGABYTES);
  if (!bytes) return missing ? undefined : refuse(cause);

  const rows = readSheet(bytes, { columnOf, required: REQUIRED_COLUMNS }, notes);
  if (!rows) return null;
  if (rows.length === 0) return refuse('The file lists no places.');
  if (rows.length > MAX_PLACES) return refuse(`The file lists over ${MAX_PLACES} places.`);

  const places = rows.map(({ row, cells }) => ({
    row,
    ...placeIn(cells, {
      problem: (text) => notes.problem(text, row),
      warning: (text) => notes.warning(text, row),
    }),
  }));
  checkIds(places, notes);
  checkPositions(places.filter(hasPosition), notes);
  return places;
}
