// A process that holds the database in the given folder and runs the SQL that it is sent.
import { openEmbeddedDatabase } from '../../src/db/embedded/index.js';
import { connect } from './connect.js';

const client = await connect(await openEmbeddedDatabase({ directory: process.argv[2] }));
process.on('message', async (sql) => process.send((await client.query(sql)).rows ?? []));
process.send('ready');
