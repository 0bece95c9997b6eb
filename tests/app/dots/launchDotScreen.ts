import { setUpOwner } from '../support/testApp';

/** Launches the app on the detail screen of the first dot. */
export async function launchDotScreen(options: Parameters<typeof setUpOwner>[0]) {
  const app = await setUpOwner(options);
  await app.launch({ location: `/dots/${app.tokens[0].dotId}` });
  return app;
}
