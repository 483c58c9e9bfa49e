/** Runs every handler to completion, then throws if any of them failed. */
import runForEach from './runForEach.js';

export default function runHandlers(handlers, ...handlerArguments) {
    return runForEach(handlers, (handler) => handler(...handlerArguments));
}
