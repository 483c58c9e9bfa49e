/** HTTP client for the stand-in server's /internal routes, used by functions, seed and tests. */
import { getUrl } from '../stack/environment.js';

export async function requestStandIns(path, options) {
    const response = await fetch(`${getUrl('standIns')}/internal${path}`, options);
    if (!response.ok) {
        throw new Error(`${path} returned status ${response.status}: ${await response.text()}`);
    }
    return response;
}

export async function getJson(path, query = {}) {
    return (await requestStandIns(`${path}?${new URLSearchParams(query)}`)).json();
}

export async function postJson(path, body) {
    await requestStandIns(path, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
    });
}
