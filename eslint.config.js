const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const typescriptEslint = require("typescript-eslint");

const PRODUCT_FILES = ["apps/mobile/{app,src}/**/*.{ts,tsx}", "apps/mobile/index.ts"];
const APP_SOURCE_FILES = [...PRODUCT_FILES, "apps/mobile/dev/**/*.{ts,tsx}"];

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
    files: APP_SOURCE_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-confusing-void-expression": ["error", { ignoreArrowShorthand: true }],
      "@typescript-eslint/restrict-template-expressions": ["error", { allowNumber: true }]
    }
  },
  { files: PRODUCT_FILES, rules: restrictImports([standInImports]) },
  { files: ["apps/mobile/src/utilities/**"], rules: restrictImports([standInImports, frameworkImports]) },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } }
]);
