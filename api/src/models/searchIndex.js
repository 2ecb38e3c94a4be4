// The stored search index. A shard comes and goes as text, whose format is in `services/search/postings.js`.
import { currentScope, query, write } from '../db/scope.js';
import { currentOrg, ownRows, sql } from '../db/sql.js';
import { createVersionCache, keyPrefix } from '../db/versionCache.js';

const placeOf = ({ block, shard }) => `search_shards ${block} ${shard}`;

// The letters that stand for cases would take three bytes each in UTF-8.
const open = (row) => currentScope().keyring.open(row.sealed, placeOf(row)).toString('utf16le');
const seal = (text, row) => currentScope().keyring.seal(Buffer.from(text, 'utf16le'), placeOf(row));

/** The shards of one block, in order. */
export async function readBlock(block) {
  const rows = await query(sql`SELECT block, shard, sealed FROM search_shards WHERE ${ownRows()} AND block = ${block} ORDER BY shard`);
  return rows.map(open);
}

/** Stores those shards that differ from `before`. A block never has fewer than it had. */
export function writeBlock(block, before, shards) {
  // Written even if the count stays, since the version of this row stands for all its shards.
  write(sql`
    INSERT INTO search_blocks VALUES (${currentOrg()}, ${block}, ${shards.length})
    ON CONFLICT ("orgId", block) DO UPDATE SET "shardCount" = excluded."shardCount"`);
  const changed = [...shards.keys()].filter((shard) => shards[shard] !== before[shard]);
  const sealed = changed.map((shard) => seal(shards[shard], { block, shard }));
  write(sql`
    INSERT INTO search_shards SELECT ${currentOrg()}, ${block}, * FROM unnest(${changed}::int[], ${sealed}::bytea[])
    ON CONFLICT ("orgId", block, shard) DO UPDATE SET sealed = excluded.sealed`);
}

export const removeBlock = (block) => write(sql`DELETE FROM search_blocks WHERE ${ownRows()} AND block = ${block}`);

export const listBlocks = () => query(sql`SELECT block, xmin AS version FROM search_blocks WHERE ${ownRows()}`);

// From a word's third letter on, every key that is typed leads to the same shards, once for the list and once for its counts.
const opened = createVersionCache(32);

/** `{ block, text }` of the one shard that a hash leads to, in each of these rows of `listBlocks`. */
export async function readShards(blocks, hash) {
  const key = keyPrefix() + hash;
  const known = new Map(opened.get(key));
  const missing = blocks.filter(({ block, version }) => known.get(block)?.version !== version);
  if (missing.length > 0) {
    // OFFSET 0 keeps it to a look-up by key for each.
    const rows = await query(sql`
      SELECT b.xmin AS version, found.* FROM search_blocks b, LATERAL (
        SELECT block, shard, sealed FROM search_shards
        WHERE ${ownRows()} AND block = b.block AND shard = (${hash}::bigint % b."shardCount")::int OFFSET 0) found
      WHERE b.${ownRows()} AND b.block = ANY(${missing.map(({ block }) => block)})`);
    for (const row of rows) known.set(row.block, { block: row.block, version: row.version, text: open(row) });
    opened.set(key, known, { size: [...known.values()].reduce((bytes, { text }) => bytes + 100 + 2 * text.length, 300) });
  }
  return blocks.flatMap(({ block }) => known.get(block) ?? []);
}
