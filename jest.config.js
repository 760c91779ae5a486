module.exports = {
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,content,scripts}/**/*.test.ts'],
      modulePathIgnorePatterns: ['<rootDir>/(dist|.cache)/'],
    },
  ],
};
