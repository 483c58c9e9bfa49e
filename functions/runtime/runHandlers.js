/** Runs every handler to completion, then throws if any of them failed. */
export default async function runHandlers(handlers, ...handlerArguments) {
    const results = await Promise.allSettled(
        handlers.map(async (handler) => handler(...handlerArguments)),
    );
    const errors = results
        .filter(({ status }) => status === 'rejected')
        .map(({ reason }) => reason);
    if (errors.length > 0) {
        throw new AggregateError(errors, errors.map((error) => error.stack).join('\n'));
    }
}
