/** Exports the dev entry for the web, and serves the export as a single-page app. */
import express from 'express';
import { getStackPorts } from '../../dev/stack/environment.js';
import { SetupError } from '../../dev/stack/lifecycle.js';
import listenOnPort from '../../dev/stack/listenOnPort.js';
import runExpoExport from './runExpoExport.js';

export async function exportWebBuild(outputDirectory, extraArgs = []) {
    const args = [...extraArgs, '--platform', 'web', '--output-dir', outputDirectory, 'dev'];
    if (!(await runExpoExport(args))) {
        throw new SetupError('The web export of the dev entry failed.');
    }
}

export function serveWebBuild(outputDirectory, port = getStackPorts().app) {
    const server = express()
        .use(express.static(outputDirectory))
        .use((request, response) => response.sendFile('index.html', { root: outputDirectory }));
    return listenOnPort(server, port);
}
