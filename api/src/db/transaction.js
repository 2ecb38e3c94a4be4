import pg from 'pg';
import { withConnection } from './connection.js';

const DEADLOCK = '40P01';
const MAX_ATTEMPTS = 3;

const statementNames = new Map();

function nameOf(text) {
  if (!statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
  return statementNames.get(text);
}

/**
 * One database transaction on a pipelined connection. Statements run in the order in which they are sent, and all that are sent in
 * one turn of the event loop share a round trip. Sequelize accepts this object as its `transaction` option.
 */
class Transaction {
  /** One moment for every time stamp of this transaction. */
  now = new Date();
  finished = false;
  lastSteps = new Map();
  afterCommit = [];
  #firstFailure;
  #corked = false;

  constructor(connection, { readOnly = false }) {
    this.connection = connection;
    this.readOnly = readOnly;
  }

  #send(text, values, callback) {
    if (this.finished) throw new Error('A query was made after its transaction had ended');
    if (!this.#corked) {
      const { stream } = this.connection.connection;
      this.#corked = true;
      stream.cork();
      process.nextTick(() => {
        this.#corked = false;
        stream.uncork();
      });
    }
    // Given as an object of options, a statement would first be copied, and slowly.
    const statement = new pg.Query(text, values, (error, result) => {
      this.#firstFailure ??= error;
      callback?.(result);
    });
    if (values) statement.name = nameOf(text);
    this.connection.query(statement);
  }

  #ask(text, values) {
    return new Promise((resolve, reject) =>
      this.#send(text, values, (result) => (this.#firstFailure ? reject(this.#firstFailure) : resolve(result)))
    );
  }

  /** Runs a prepared statement. */
  query({ text, values }) {
    return this.#ask(text, values);
  }

  /** Sends a prepared statement without waiting for it. If it fails, so do the next query and the commit. */
  write({ text, values }) {
    this.#send(text, values);
  }

  async run(work) {
    try {
      this.#send(this.readOnly ? 'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY' : 'BEGIN');
      const result = await work(this);
      for (const step of this.lastSteps.values()) step.run();
      // A reader has nothing to wait for. On a busy server its COMMIT travels with the start of the connection's next transaction.
      const committed = this.readOnly ? this.#send('COMMIT') : this.#ask('COMMIT');
      this.finished = true;
      // PostgreSQL answers the COMMIT of a failed transaction with ROLLBACK, not with an error.
      if (committed && (await committed).command !== 'COMMIT') throw new Error('The transaction was rolled back');
      return result;
    } catch (error) {
      this.finished = true;
      // When the connection itself is gone, this fails too, and the pool drops it.
      await this.connection.query('ROLLBACK').catch(() => {});
      throw this.#firstFailure ?? error;
    }
  }
}

/**
 * Runs `work` in a new transaction, again after a deadlock, and resolves once it is committed. With `readOnly`, all its statements see
 * the data as it stood at the first.
 */
export async function runTransaction(work, options = {}, attempt = 1) {
  let transaction;
  let result;
  try {
    result = await withConnection((connection) => (transaction = new Transaction(connection, options)).run(work));
  } catch (error) {
    if ((error.original ?? error).code === DEADLOCK && attempt < MAX_ATTEMPTS) return runTransaction(work, options, attempt + 1);
    throw error;
  }
  for (const step of transaction.afterCommit) step();
  return result;
}
