import addServiceTimeouts from '../../functions/runtime/addServiceTimeouts.js';

jest.useFakeTimers();

test.each([
    ['mediaStore', 'getMetadata'],
    ['mediaStore', 'download'],
    ['mediaStore', 'upload'],
    ['mediaStore', 'remove'],
    ['mediaStore', 'listByOwner'],
    ['notifier', 'send'],
    ['mailer', 'send'],
    ['sms', 'send'],
    ['crashSink', 'write'],
])('a stalled %s.%s call on the server times out', async (serviceName, methodName) => {
    const services = addServiceTimeouts({
        [serviceName]: { [methodName]: () => new Promise(() => {}) },
    });

    const result = services[serviceName][methodName]();
    jest.runAllTimers();

    await expect(result).rejects.toThrow('timed out');
});
