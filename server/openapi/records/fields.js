import * as z from 'zod';

export {
  dateSchema as date,
  instantSchema as instant,
  timeSchema as time,
} from '../../../core/schemas/common.js';

export const text = z.string();
export const whole = z.int();
export const flag = z.boolean();

export const optional = (shape) => z.object(shape).partial().shape;

/** An object that the document lists once, under this name. */
export const record = (id, shape) => z.object(shape).meta({ id });
