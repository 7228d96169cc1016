import { dropDatabase, prepareDatabase } from '@ekraah/dev/database/provisioning';
import { generateDatabaseUrl } from './databases';

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase(project) {
  const templateUrl = generateDatabaseUrl();
  await prepareDatabase(templateUrl);
  project.provide('templateDatabaseUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
