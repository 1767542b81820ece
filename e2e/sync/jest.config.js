const { projects } = require('../../jest.config');

module.exports = {
  ...projects.find(project => project.displayName === 'node'),
  displayName: 'sync',
  rootDir: '../..',
  roots: ['<rootDir>/e2e/sync'],
  testMatch: ['**/*.property.ts'],
};
