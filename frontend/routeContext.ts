/** The route files. Only Metro provides `require.context`, so tests pass their own context. */
export const routeContext = require.context('./app', true, /\.tsx$/);
