/** What a crash report holds, and which failures produce one. */
import { render, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit/function';
import fc from 'fast-check';
import watchUnhandledErrors from '../../backend/crashes/watchUnhandledErrors.js';
import { registerServices } from '../../backend/services/registry.js';
import renderScreenLayout from '../../frontend/navigation/renderScreenLayout.js';
import { summarizeError } from '../../functions/domain/crashReports.js';

jest.useFakeTimers();

function createError(message, stackLine) {
    return Object.assign(new TypeError(message), { stack: `TypeError: ${message}\n${stackLine}` });
}

describe('summarizeError', () => {
    test.each([
        [
            '    at saveEntry (address at index.android.bundle:1:4242)',
            'saveEntry@index.android.bundle:1:4242',
        ],
        [
            '    at saveEntry (address at /var/Liftfolk.app/main.jsbundle:1:42)',
            'saveEntry@main.jsbundle:1:42',
        ],
        [
            '    at async Object.save (https://example.com/js/index-3f.js?user=ana:7:9)',
            'Object.save@index-3f.js:7:9',
        ],
        ['save@https://example.com/js/index-3f.js:7:9', 'save@index-3f.js:7:9'],
        ['    at https://example.com/js/index-3f.js:7:9', 'anonymous@index-3f.js:7:9'],
    ])('reads the frame "%s"', (stackLine, expected) => {
        expect(summarizeError(createError('Failed', stackLine)).frames).toEqual([expected]);
    });

    test("gives the same result whatever the error's message", () => {
        const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
            const error = createError(`${text}\n    at secret (weight.js:82:4)`, 'save@app.js:1:2');

            expect(summarizeError(error)).toEqual({
                name: 'TypeError',
                code: null,
                frames: ['save@app.js:1:2'],
            });
        });
        fc.assert(property, { seed: 3 });
    });

    test('drops a name or code that is not an identifier', () => {
        const error = Object.assign(new Error(), { name: 'Legs at six?', code: '51.5,-0.12' });

        expect(summarizeError(error)).toMatchObject({ name: 'Error', code: null });
    });

    test('keeps nothing of a thrown value that is not an Error', () => {
        expect(summarizeError({ weightKg: 82.4 })).toEqual({
            name: 'NonError',
            code: null,
            frames: [],
        });
    });
});

describe('the CrashReporter', () => {
    const error = new Error('Failed');
    let record;

    beforeEach(() => {
        record = jest.fn().mockResolvedValue();
        registerServices({ crashReporter: { record } });
    });
    afterEach(() => jest.restoreAllMocks());

    function installPhoneHandlers() {
        const defaultHandler = jest.fn();
        const enablePromiseRejectionTracker = jest.fn();
        globalThis.HermesInternal = { enablePromiseRejectionTracker };
        globalThis.ErrorUtils.setGlobalHandler(defaultHandler);
        watchUnhandledErrors();
        delete globalThis.HermesInternal;
        return { defaultHandler, rejectionTracker: enablePromiseRejectionTracker.mock.calls[0][0] };
    }

    test('records a screen that throws while rendering', () => {
        jest.spyOn(console, 'error').mockImplementation(noop);
        function BrokenScreen() {
            throw error;
        }

        render(renderScreenLayout({ route: { name: 'Inbox' }, children: <BrokenScreen /> }));

        expect(screen.getByText('Something went wrong on this screen.')).toBeTruthy();
        expect(record).toHaveBeenCalledWith(error, { source: 'render', screen: 'Inbox' });
    });

    test("records a phone's fatal error before the default handler ends the app", async () => {
        const { defaultHandler } = installPhoneHandlers();

        const handling = globalThis.ErrorUtils.getGlobalHandler()(error, true);

        expect(record).toHaveBeenCalledWith(error, { source: 'uncaught' });
        expect(defaultHandler).not.toHaveBeenCalled();
        await handling;
        expect(defaultHandler).toHaveBeenCalledWith(error, true);
    });

    test("records a phone's unhandled rejection", () => {
        installPhoneHandlers().rejectionTracker.onUnhandled(1, error);

        expect(record).toHaveBeenCalledWith(error, { source: 'unhandledRejection' });
    });
});
