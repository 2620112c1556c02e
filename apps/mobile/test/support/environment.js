const PhoneEnvironment = require(require('jest-expo/ios/jest-preset').testEnvironment);

/** Hands the stand-ins the real things that React Native's globals hide. */
module.exports = class extends PhoneEnvironment {
  async setup() {
    await super.setup();
    this.global.host = {
      fetch,
      Buffer,
      Sqlite: require('better-sqlite3'),
      sharp: require('sharp'),
    };
  }
};
