/** Mounts the real App as a phone does. A console error or warning, or a crash, fails the test. */
import './mockNativeModules.js';
import { emitAuthState, firebase } from './mockFirebase.js';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { keyBy } from 'es-toolkit/array';
import { Linking } from 'react-native';
import App from '../../../App.js';
import draftStore from '../../../backend/drafts/draftStore.js';
import connectHealth from '../../../backend/health/connectHealth.js';
// The app requires this on its first render, where compiling it would use up a test's timeout.
import '../../../frontend/deferred/components.js';
import healthSource from './healthSource.js';
import { DRAFTS, NOW, SELF } from './records.js';

const LAYOUT = { x: 0, y: 0, width: 390, height: 844 };
// Enough for the longest chain: session, screen, list, layout, media and its layout.
const FRAME_COUNT = 8;
const FRAME_MS = 17;

// React captures a stack for every element, and Jest raises this limit to 100.
Error.stackTraceLimit = 10;

const services = {
    firebase,
    supportEmail: 'support@example.com',
    healthSource,
    mediaStore: { getUrl: (id) => `https://media.example/${id}` },
    crashReporter: { record: (error) => console.error(error) },
};

const calledLayoutHandlers = new WeakSet();

function listViews(node) {
    return node?.type ? [node, ...(node.children ?? []).flatMap(listViews)] : [];
}

/** Jest has no layout engine, and media is drawn only once its view has a size. */
function measureView({ props: { onLayout } }) {
    if (!onLayout || calledLayoutHandlers.has(onLayout)) return;
    calledLayoutHandlers.add(onLayout);
    onLayout({ nativeEvent: { layout: LAYOUT }, persist() {} });
}

/** A browser and the test renderer accept a string outside Text, but a phone does not. */
function reportBareText({ type, children }) {
    const text = children?.find((child) => typeof child === 'string');
    if (text && type !== 'Text') console.error(`"${text}" is rendered in a ${type}, not a Text.`);
}

export async function advanceFrames() {
    for (let frame = 0; frame < FRAME_COUNT; frame += 1) {
        const views = listViews(screen.toJSON());
        views.forEach(reportBareText);
        await act(async () => {
            views.forEach(measureView);
            await jest.advanceTimersByTimeAsync(FRAME_MS);
        });
    }
}

/** Launches the app from a link to `path`, signed in as `userId` or, with null, signed out. */
export async function mountApp(path, { userId = SELF.id, drafts = DRAFTS } = {}) {
    Linking.getInitialURL.mockResolvedValue(`liftfolk://${path}`);
    draftStore.setState({ userId, drafts: keyBy(drafts, (draft) => draft.id) });
    render(<App services={services} />);
    emitAuthState(userId);
    await advanceFrames();
}

/** Returns the elements whose label or text is `name`, in the open sheet or else on screen. */
export function queryAllByName(name) {
    // The mocked sheet has no portal, so it is inside the screen that it hides.
    const [sheet] = screen.UNSAFE_queryAllByProps({ role: 'dialog' });
    const scope = sheet ? within(sheet) : screen;
    const options = { includeHiddenElements: Boolean(sheet) };
    return [...scope.queryAllByLabelText(name, options), ...scope.queryAllByText(name, options)];
}

export async function pressByName(name) {
    const [element] = queryAllByName(name);
    if (!element) throw new Error(`No visible element is named ${name}.`);
    fireEvent.press(element);
    await advanceFrames();
}

beforeAll(async () => {
    jest.useFakeTimers({ now: NOW });
    await connectHealth(SELF.id, healthSource);
});

beforeEach(() => {
    jest.useFakeTimers({ now: NOW });
    jest.spyOn(console, 'error').mockClear();
    jest.spyOn(console, 'warn').mockClear();
});

afterEach(async () => {
    emitAuthState(null);
    await jest.advanceTimersByTimeAsync(FRAME_MS);
    expect(console.error).not.toHaveBeenCalled();
    expect(console.warn).not.toHaveBeenCalled();
});
