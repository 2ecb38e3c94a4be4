import { Duplex } from 'node:stream';
import { MessageChannel } from 'node:worker_threads';

const TERMINATE = 'X'.charCodeAt(0);

/** As much of a network socket as pg uses, carried by a message channel to the database's thread. */
export class EmbeddedSocket extends Duplex {
  #port;
  #unsent = [];

  constructor(worker) {
    super({ allowHalfOpen: false });
    const { port1, port2 } = new MessageChannel();
    this.#port = port1;
    port1.on('message', (bytes) => this.push(Buffer.from(bytes.buffer)));
    port1.on('close', () => this.push(null));
    worker.postMessage({ type: 'connect', port: port2 }, [port2]);
  }

  connect() {
    process.nextTick(() => this.emit('connect'));
  }

  setNoDelay() {}

  setKeepAlive() {}

  ref() {
    this.#port.ref();
  }

  unref() {
    this.#port.unref();
  }

  _read() {}

  // pg writes whole protocol messages. Those of one tick travel together, so a pipeline costs one trip between the threads.
  _write(message, _encoding, done) {
    if (message[0] !== TERMINATE && this.#unsent.push(message) === 1) process.nextTick(() => this.#flush());
    done();
  }

  _final(done) {
    this.#flush();
    this.#port.close();
    done();
  }

  _destroy(error, done) {
    this.#port.close();
    done(error);
  }

  #flush() {
    if (!this.#unsent.length) return;
    // A copy of its own: a small Buffer is a view of a shared pool, all of which would be sent.
    const bytes = new Uint8Array(Buffer.concat(this.#unsent.splice(0)));
    this.#port.postMessage(bytes, [bytes.buffer]);
  }
}
