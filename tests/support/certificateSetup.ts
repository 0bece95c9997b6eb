import { rm } from 'node:fs/promises';

import { createCertificateDirectory, getCertificateFiles } from './certificates';

/** Node reads NODE_EXTRA_CA_CERTS only at startup, so this runs before Vitest forks its workers. */
export default async function setUpCertificate() {
  const directory = await createCertificateDirectory();
  process.env.TEST_CERTIFICATE_DIRECTORY = directory;
  process.env.NODE_EXTRA_CA_CERTS = getCertificateFiles(directory).certificateFile;
  return () => rm(directory, { recursive: true });
}
