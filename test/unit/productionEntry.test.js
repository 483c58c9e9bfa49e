import '../support/phone/mockNativeModules.js';
import '../support/phone/mockFirebase.js';
import { render, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { AppRegistry } from 'react-native';

jest.mock('firebase/app', () => ({}));

// Every value in the example file is empty.
const settings = parseEnv(readFileSync('.env.example', 'utf8'));
Object.assign(process.env, settings);
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index.js');

test.each(Object.keys(settings))('a build without %s names it', async (name) => {
    const [, getRoot] = registerComponent.mock.calls.find(([appKey]) => appKey === 'main');
    const Root = getRoot();
    render(<Root />);
    expect(await screen.findByText(name, { exact: false })).toBeOnTheScreen();
});
