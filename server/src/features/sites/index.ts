export { createSite } from './service.js';
