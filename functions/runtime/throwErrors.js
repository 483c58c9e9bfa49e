/** Throws one flat AggregateError of `errors`, unless the list is empty. */
export default function throwErrors(errors) {
    if (errors.length === 0) return;
    const causes = errors.flatMap((error) =>
        error instanceof AggregateError ? error.errors : [error],
    );
    const stacks = new Set(causes.map((error) => error.stack));
    throw new AggregateError(causes, [...stacks].join('\n'));
}
