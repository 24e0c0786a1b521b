import { startAppServer } from './appServer';
import { createDatabase } from './databases';
import { startDevServer } from './devServer';

/** Prepares what all tests share, and passes it to the workers in environment variables. */
export default async function prepareTestRun() {
  const templateDatabase = await createDatabase();
  try {
    // One start migrates the template and loads the gazetteer, which spares each test both.
    await (await startDevServer({ databaseUrl: templateDatabase.url })).stop();
    const appServer = process.env.E2E_APP_URL ? null : await startAppServer();
    process.env.E2E_APP_URL ||= appServer.url;
    process.env.E2E_TEMPLATE_DATABASE = templateDatabase.name;
    return () => Promise.all([templateDatabase.drop(), appServer?.stop()]);
  } catch (error) {
    await templateDatabase.drop();
    throw error;
  }
}
