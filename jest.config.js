const ESM_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "lucide-react-native",
  "color",
  "rettime",
  "until-async",
  "@open-draft",
];

function createProject(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const babelOptions = {
    presets: ["babel-preset-expo"],
    plugins: ["@babel/plugin-transform-dynamic-import"],
    caller: { name: "metro", bundler: "jest", platform },
  };
  return {
    ...preset,
    testMatch: ["<rootDir>/test/app/*.test.js"],
    resolver: "react-native-worklets/jest/resolver.js",
    transform: {
      ...preset.transform,
      "\\.[jt]sx?$": ["babel-jest", babelOptions],
      "\\.mjs$": ["babel-jest", babelOptions],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${ESM_PACKAGES.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
    ],
    setupFiles: [
      ...preset.setupFiles,
      "react-native-gesture-handler/jestSetup",
      "<rootDir>/test/app/support/nativeModules.js",
    ],
  };
}

module.exports = {
  maxWorkers: 2,
  testTimeout: 300_000,
  projects: ["ios", "android"].map(createProject),
};
