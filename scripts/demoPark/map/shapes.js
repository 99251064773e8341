// JSTS geometries, made from and turned back into plain points.
import 'jsts/org/locationtech/jts/monkey.js';
import GeometryFactory from 'jsts/org/locationtech/jts/geom/GeometryFactory.js';
import GeoJSONReader from 'jsts/org/locationtech/jts/io/GeoJSONReader.js';
import GeoJSONWriter from 'jsts/org/locationtech/jts/io/GeoJSONWriter.js';
import DistanceOp from 'jsts/org/locationtech/jts/operation/distance/DistanceOp.js';
import TopologyPreservingSimplifier from 'jsts/org/locationtech/jts/simplify/TopologyPreservingSimplifier.js';
import { spline, times } from './curves.js';

const factory = new GeometryFactory();
const reader = new GeoJSONReader(factory);
const writer = new GeoJSONWriter();

export const point = (coordinates) => reader.read({ type: 'Point', coordinates });
export const line = (coordinates) => reader.read({ type: 'LineString', coordinates });
export const polygon = (corners) =>
  reader.read({ type: 'Polygon', coordinates: [[...corners, corners[0]]] });

export const smoothPolygon = (points, spacing) =>
  polygon(spline(points, { closed: true, spacing }).slice(0, -1));

export const toGeoJson = (shape) => writer.write(shape);
export const pointsOf = (shape) => shape.getCoordinates().map(({ x, y }) => [x, y]);
export const simplify = (shape, metres) => TopologyPreservingSimplifier.simplify(shape, metres);
export const unionOf = (shapes) => factory.createGeometryCollection(shapes).union();

export const partsOf = (shape, minArea = 0) =>
  times(shape.getNumGeometries(), (index) => shape.getGeometryN(index)).filter(
    (part) => part.getArea() > minArea,
  );

export const largestPart = (shape) => partsOf(shape).sort((a, b) => b.getArea() - a.getArea())[0];

/** Rounds the corners and drops whatever is thinner than twice the radius. */
export const rounded = (shape, radius) => shape.buffer(-radius, 4).buffer(radius, 4);

/** The index of the vertex that ends the segment on which `position` lies. */
export const segmentEndAt = (points, position) =>
  points.findIndex(
    (end, index) => index > 0 && line([points[index - 1], end]).distance(point(position)) < 0.001,
  );

export function nearestOn(shape, position) {
  const [{ x, y }] = DistanceOp.nearestPoints(shape, point(position));
  return [x, y];
}
