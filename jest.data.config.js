const { projects, testTimeout } = require('./jest.config');

module.exports = {
  testTimeout,
  projects: projects.map((project) => ({
    ...project,
    roots: ['<rootDir>/test/data'],
    testPathIgnorePatterns: [],
  })),
};
