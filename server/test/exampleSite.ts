/** Creates a site on a test server, in the shape that a route example takes. */
export async function createExampleSite(server) {
  return {
    ...(await server.createSite()),
    anonymous: server.anonymous,
    now: server.clock.now(),
    readVerificationCode: phone => /\d{6}/.exec(server.smsGateway.getTextsTo(phone).at(-1))[0],
  };
}
