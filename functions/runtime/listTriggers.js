/** Groups the areas' trigger handlers and runtime options by collection. */
export default function listTriggers(areas) {
    const manifests = Object.values(areas);
    const collectionNames = new Set(manifests.flatMap((area) => Object.keys(area.triggers ?? {})));
    return [...collectionNames].map((collectionName) => ({
        collectionName,
        handlers: manifests.flatMap((area) => area.triggers?.[collectionName] ?? []),
        options: manifests.map((area) => area.triggerOptions?.[collectionName]).find(Boolean),
    }));
}
