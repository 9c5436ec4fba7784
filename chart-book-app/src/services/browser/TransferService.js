// Unlike fetch, XMLHttpRequest reports how far an upload has got. Blobs go from and to disk.
const transfer = (method, responseType, { url, headers, onProgress, signal }, file) =>
  new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    const abort = () => request.abort();
    request.open(method, url);
    request.responseType = responseType;
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    (file ? request.upload : request).onprogress = ({ loaded, total }) => {
      if (total) onProgress(loaded / total);
    };
    request.onloadend = () => {
      signal.removeEventListener('abort', abort);
      if (request.status) resolve(request);
      else reject(new Error('The transfer broke off'));
    };
    signal.addEventListener('abort', abort);
    request.send(file);
  });

export const createTransferService = () => ({
  async upload(file, request) {
    const { status, response } = await transfer('PUT', 'text', request, file);
    return { status, body: response };
  },

  async download(request) {
    const { status, response } = await transfer('GET', 'blob', request);
    return { status, file: response };
  },
});
