// Gives each test file the real API, in memory in a process of its own, as the global `backend`.
// This file runs outside Jest's sandbox, so it can use the API's test support as it is.
import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import WebSocket from 'ws';
import * as people from '../../../api/test/support/people.js';
import { startServerForApp } from '../../../api/test/support/serverProcess.js';

// A phone's socket does not throw when nobody listens for its errors.
class PhoneWebSocket extends WebSocket {
  constructor(...args) {
    super(...args);
    this.on('error', () => {});
  }
}

const { TZ: ownTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone } = process.env;

export default class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const server = (this.server = await startServerForApp());
    this.global.WebSocket = PhoneWebSocket;
    this.global.process.env.TEAMCASE_SERVER_URL = server.appUrl;
    // A test's own `process.env` is a copy, which Node does not watch.
    this.global.setDeviceTimeZone = (name = ownTimeZone) => (process.env.TZ = name);
    this.global.backend = {
      ...server,
      createTeam: (...options) => people.createTeam(server, ...options),
      addMember: (...options) => people.addMember(server, ...options),
      requestCode: (email) => people.requestCode(server, email),
      signIn: (email) => people.signIn(server, email),
    };
  }

  async teardown() {
    await this.server?.stop();
    await super.teardown();
  }
}
