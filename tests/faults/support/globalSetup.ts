export { buildBackend as setup } from '../../support/backendBuild';
