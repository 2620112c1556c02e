/** zip.js can load further codecs from an address, with an `import()` that Hermes cannot compile. */
const withoutRemoteCodecs = () => ({
  visitor: {
    Import({ parentPath: call }, { filename }) {
      if (filename.includes('@zip.js') && !call.get('arguments.0').isStringLiteral())
        call.replaceWithSourceString('Promise.reject(new Error("No codec can be loaded."))');
    },
  },
});

module.exports = {
  plugins: [withoutRemoteCodecs],
  presets: [require.resolve('babel-preset-expo', { paths: [require.resolve('expo')] })],
};
