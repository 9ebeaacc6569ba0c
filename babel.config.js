module.exports = (api) => {
  api.cache(true);
  return {
    // Metro handles import() itself; Jest cannot.
    env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
    presets: [
      ["babel-preset-expo", { jsxImportSource: "nativewind" }],
      "nativewind/babel",
    ],
  };
};
