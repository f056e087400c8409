const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");

// A folder of the app may import only from those after it.
const LAYERS = [
  "navigation",
  "screens",
  "components",
  "hooks",
  "context",
  "store",
  "api",
  "call",
  "services",
  "utils",
  "theme",
  "locales",
].map((folder) => `./src/${folder}`);
const SHIPPED = ["./index.js", "./App.js", "./src", "./common", "./server"];

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1) })),
  { target: SHIPPED, from: ["./dev", "./test", "./bench"] },
  { target: ["./src", "./common"], from: "./server" },
  { target: ["./server", "./common"], from: "./src" },
];

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", ".data", "test-results"]),
  expo,
  {
    rules: {
      eqeqeq: ["error", "smart"],
      "no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
      "prefer-const": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones }],
      // These three parse every imported package, and mistake CommonJS defaults for slips.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["{common,server,dev,test,bench,plugins}/**", "*.config.js"],
    languageOptions: { globals: globals.node, ecmaVersion: "latest" },
  },
  { files: ["test/app/**"], languageOptions: { globals: globals.jest } },
  {
    files: ["App.js", "src/**"],
    ignores: ["**/*.web.js"],
    rules: {
      "no-restricted-globals": ["error", "window", "document", "navigator", "localStorage"],
      "react/jsx-no-literals": "error",
    },
  },
  {
    files: ["src/{components,screens,navigation}/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        { selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]", message: "Use the theme." },
      ],
    },
  },
]);
