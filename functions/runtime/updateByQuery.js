/** Applies `fields` to every document that matches a query, in pages. Safe to rerun. */
import { GrpcStatus } from 'firebase-admin/firestore';

const PAGE_SIZE = 200;

function ignoreNotFound(error) {
    if (error.code !== GrpcStatus.NOT_FOUND) throw error;
}

export default async function updateByQuery(query, fields) {
    let pageQuery = query.select().limit(PAGE_SIZE);
    for (;;) {
        const { docs } = await pageQuery.get();
        await Promise.all(docs.map(({ ref }) => ref.update(fields).catch(ignoreNotFound)));
        if (docs.length < PAGE_SIZE) return;
        pageQuery = pageQuery.startAfter(docs.at(-1));
    }
}
