import { queryServer } from './database';

export default async function checkDatabaseServer() {
  try {
    await queryServer('select 1');
  } catch (error) {
    console.error(`The tests need a PostgreSQL server at DATABASE_URL: ${error}`);
    process.exit(1);
  }
}
