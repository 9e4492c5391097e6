export { buildServer as default } from '../../dev/production-server';
