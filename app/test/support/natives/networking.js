// React Native's own XMLHttpRequest, on a native side that makes real requests and reports their text as it comes.
const { DeviceEventEmitter, NativeModules } = require('react-native');
const { link } = require('../device/network');

const requests = [];

async function sendRequest({ method, url, headers, data }, onId) {
  const controller = new AbortController();
  const id = requests.push(controller);
  const emit = (event, ...values) => DeviceEventEmitter.emit(event, [id, ...values]);
  let left = link.cutTextAfter;
  link.cutTextAfter = Infinity;
  onId(id);
  try {
    const response = await fetch(url, { method, headers, body: data.string, signal: controller.signal });
    emit('didReceiveNetworkResponse', response.status, Object.fromEntries(response.headers), url);
    for await (const text of response.body.pipeThrough(new TextDecoderStream())) {
      emit('didReceiveNetworkIncrementalData', text.slice(0, left), 0, -1);
      left -= text.length;
      if (left < 0) throw new Error('The connection was lost.');
    }
    emit('didCompleteNetworkResponse', null, false);
  } catch (error) {
    emit('didCompleteNetworkResponse', error.message, false);
  }
}

Object.assign(NativeModules.Networking, { sendRequest, abortRequest: (id) => requests[id - 1].abort() });
global.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
