import request from 'supertest';

/** Supertest requests with a bearer token. Chain `.set()` for other headers. */
export function createClient(url, token?) {
  const agent = request.agent(url);
  if (token) {
    agent.auth(token, { type: 'bearer' });
  }
  return {
    token,
    get: (path, query = {}) => agent.get(path).query(query),
    post: (path, body?) => agent.post(path).send(body),
    put: (path, body?) => agent.put(path).send(body),
    patch: (path, body?) => agent.patch(path).send(body),
    delete: (path, query = {}) => agent.delete(path).query(query),
  };
}

/** Reads every page of the member's feed, from `cursor` or as a first sync. */
export async function readFeed(member, cursor?) {
  const feed = { records: {}, deletions: [], cursor, hasMore: true };
  while (feed.hasMore) {
    const { body } = await member
      .get('/sync', { siteId: member.siteId, cursor: feed.cursor })
      .expect(200);
    for (const [type, records] of Object.entries(body.records)) {
      feed.records[type] = [...(feed.records[type] ?? []), ...records];
    }
    feed.deletions.push(...body.deletions);
    feed.cursor = body.cursor;
    feed.hasMore = body.hasMore;
  }
  return feed;
}

/** Returns the records of one type in the member's first sync. */
export async function readRecords(member, type) {
  return (await readFeed(member)).records[type] ?? [];
}
