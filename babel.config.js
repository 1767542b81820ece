/** Fails the release build, so that no phone gets an app that cannot reach its server securely. */
function assertHttpsUrl(apiUrl = '') {
  if (!URL.canParse(apiUrl) || !apiUrl.startsWith('https://')) {
    throw new Error(
      `MUSAHI_API_URL must be an https:// URL in a release build, but is "${apiUrl}".`,
    );
  }
}

module.exports = api => {
  if (api.env('production')) {
    assertHttpsUrl(process.env.MUSAHI_API_URL);
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [['transform-inline-environment-variables', { include: ['MUSAHI_API_URL'] }]],
  };
};
