/** Metro resolves this at build time to every route file. */
export const routeContext = require.context('./app');
