// XMLHttpRequest, because fetch reports no upload progress.
function exchange(method, url, { body, headers = {}, responseType, signal, onProgress }) {
  const request = new XMLHttpRequest();
  const abort = () => request.abort();
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    request.open(method, url);
    request.responseType = responseType;
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    (body ? request.upload : request).onprogress = ({ loaded }) => onProgress(loaded);
    request.onload = () => resolve(request);
    request.onerror = request.onabort = () => reject(new Error('No answer'));
    signal.addEventListener('abort', abort);
    request.send(body);
  }).finally(() => signal.removeEventListener('abort', abort));
}

export async function sendBytes(url, { method = 'PUT', source, start, end, ...options }) {
  const { status, response } = await exchange(method, url, { ...options, body: source.slice(start, end), responseType: 'text' });
  return { status, text: response };
}

export async function fetchBytes(url, options) {
  const { status, response } = await exchange('GET', url, { ...options, responseType: 'blob' });
  return { status, source: response };
}
