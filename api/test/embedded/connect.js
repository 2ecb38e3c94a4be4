import pg from 'pg';

export async function connect({ createStream }) {
  const client = new pg.Client({ stream: createStream, user: 'postgres', database: 'postgres', pipeline: true });
  await client.connect();
  return client;
}
