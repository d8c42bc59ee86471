const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const typescriptEslint = require("typescript-eslint");

const PRODUCT_FILES = ["apps/mobile/{app,src}/**/*.{ts,tsx}", "apps/mobile/index.ts"];
const SOURCE_FILES = [
  ...PRODUCT_FILES,
  "apps/mobile/app.config.ts",
  "apps/mobile/{dev,plugins}/**/*.{ts,tsx}",
  "e2e/support/**/*.ts",
  "playwright.config.ts",
  "scripts/*.ts"
];

const barrelImports = [
  {
    name: "lucide-react-native",
    allowTypeImports: true,
    message: "Import lucide-react-native/icons/<name>."
  },
  { name: "date-fns", message: "Import date-fns/<function>." }
];
const expoPushImports = {
  name: "expo-notifications",
  importNames: ["getExpoPushTokenAsync", "setAutoServerRegistrationEnabledAsync"],
  message: "These functions upload the push token to Expo's servers."
};
const standInImports = {
  group: ["**/dev/**", "**/tests/**"],
  message: "The product must not import from dev/ or tests/."
};
const frameworkImports = {
  regex: "^(react|expo|zustand|@tanstack/|@/(components|hooks|providers|screens|stores)/)",
  allowTypeImports: true,
  message: "Utilities are pure and must not import a framework or app state."
};

function restrictImports(patterns) {
  return { "no-restricted-imports": ["error", { paths: [...barrelImports, expoPushImports], patterns }] };
}

module.exports = defineConfig([
  globalIgnores([
    "**/{.expo,.venv,dist}/",
    "apps/mobile/{android,ios}/",
    "apps/mobile/src/api/schema.d.ts",
    "{playwright-report,screenshots,test-results}/"
  ]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: { project: "apps/mobile/tsconfig.json" } } },
    // These rules parse every imported package, and tsc already reports what they find.
    rules: {
      "import/default": "off",
      "import/export": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off"
    }
  },
  {
    files: SOURCE_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-confusing-void-expression": ["error", { ignoreArrowShorthand: true }],
      "@typescript-eslint/restrict-template-expressions": ["error", { allowNumber: true }]
    }
  },
  {
    files: ["e2e/**"],
    rules: {
      // Expo does not bundle these files, so it inlines none of their variables.
      "expo/no-dynamic-env-var": "off",
      // Playwright reads a fixture's dependencies from its first parameter, which must be an object pattern.
      "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }]
    }
  },
  { files: PRODUCT_FILES, rules: restrictImports([standInImports]) },
  { files: ["apps/mobile/src/utilities/**"], rules: restrictImports([standInImports, frameworkImports]) },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } }
]);
