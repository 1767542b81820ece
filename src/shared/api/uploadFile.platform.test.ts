import NativeFormData from 'react-native/Libraries/Network/FormData';

/** Records the request, and answers it with `response`. */
function installXmlHttpRequest(response) {
  const request = { headers: {} };
  global.XMLHttpRequest = class {
    onloadend = null;
    status = 201;
    responseText = JSON.stringify(response);
    open() {}
    setRequestHeader = (name, value) => void (request.headers[name.toLowerCase()] = value);
    send(body) {
      request.body = body;
      this.onloadend();
    }
  };
  return request;
}

it("passes React Native's FormData through axios, and leaves its content type to the phone", async () => {
  const file = { id: 'file', name: 'file.jpg', mime: 'image/jpeg', size: 1000 };
  const uri = 'file:///documents/file.jpg';
  const request = installXmlHttpRequest({ id: file.id });
  global.FormData = NativeFormData;
  // axios reads both globals as it loads.
  const httpAdapter = require('axios').getAdapter('xhr');
  const api = require('./apiClient').createApiClient({
    apiBaseUrl: 'https://api.test',
    httpAdapter,
    clock: { now: () => new Date() },
  });
  const fileStore = {
    hasFile: async () => true,
    createUploadPart: async () => ({ uri, name: file.name, type: file.mime }),
  };

  await require('./uploadFile').uploadFile(api, fileStore, 'site', file);

  expect(request.headers).not.toHaveProperty('content-type');
  expect(request.body.getParts()).toMatchObject([
    { fieldName: 'id', string: 'file' },
    { fieldName: 'siteId', string: 'site' },
    { fieldName: 'file', uri },
  ]);
});
