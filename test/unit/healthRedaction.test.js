import redactError from '../../frontend/helper/health/redactError.js';

test.each([
    ['a message', new TypeError('Cannot plot 83.7 kg')],
    ['a multi-line message', new Error('Invalid entry:\n83.7 kg at 7:35:00')],
    ['a thrown string', '83.7 kg'],
])('a value in %s is removed', (_title, error) => {
    const { message, stack } = redactError(error);
    expect(`${message}${stack}`).not.toContain('83.7');
});

test('the type and code locations are kept', () => {
    const error = new TypeError('Cannot plot 83.7 kg');
    const redacted = redactError(error);
    expect(redacted.name).toBe('TypeError');
    expect(redacted.stack.split('\n')[1]).toBe(error.stack.split('\n')[1]);
});
