/** Speaks the callable protocol over XMLHttpRequest, since the SDK's fetch reports no progress. */
export const postWithProgress = (url, data, { idToken, timeout, onProgress }) =>
  new Promise((resolve, reject) => {
    const request = Object.assign(new XMLHttpRequest(), { onerror: reject, ontimeout: reject });
    request.open('POST', url);
    request.timeout = timeout;
    request.responseType = 'json';
    request.setRequestHeader('Content-Type', 'application/json');
    request.setRequestHeader('Authorization', `Bearer ${idToken}`);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () => (request.status === 200 ? resolve(request.response.result) : reject());
    request.send(JSON.stringify({ data }));
  });
