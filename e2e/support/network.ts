/** Leaves requests to `urlPattern` unanswered. The returned function fails them, and later ones. */
export async function holdRequests(phone, urlPattern) {
  const heldRoutes = [];
  await phone.page.route(urlPattern, route => heldRoutes.push(route));
  return async () => {
    await phone.page.route(urlPattern, route => route.fulfill({ status: 502 }));
    await Promise.all(heldRoutes.map(route => route.fulfill({ status: 502 })));
  };
}
