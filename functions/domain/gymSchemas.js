/** What a gym account enters about its gym. */
import * as z from 'zod';
import { createTextSchema } from './commonSchemas.js';

const DECIMAL_PATTERN = /^[+-]?\d+(\.\d+)?$/;

/** Accepts a decimal comma and a typographic minus. Other text fails the number check. */
function parseCoordinate(value) {
    if (typeof value !== 'string') return value;
    const text = value.trim().replace(',', '.').replace('−', '-');
    return DECIMAL_PATTERN.test(text) ? Number(text) : text;
}

function createCoordinateSchema(label, maxDegrees) {
    const message = `Enter a ${label} between -${maxDegrees} and ${maxDegrees}.`;
    return z.preprocess(
        parseCoordinate,
        z.number(message).min(-maxDegrees, message).max(maxDegrees, message),
    );
}

export const gymSchema = z.object({
    name: createTextSchema({ maxGraphemes: 50, requiredMessage: "Enter your gym's name." }),
    address: createTextSchema({ maxGraphemes: 120, requiredMessage: "Enter your gym's address." }),
    lat: createCoordinateSchema('latitude', 90),
    lng: createCoordinateSchema('longitude', 180),
});
