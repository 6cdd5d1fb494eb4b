const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

const TEST_FILES = ["**/*.test.ts", "**/*.test.tsx"];

const DEVELOPMENT_IMPORTS = {
  regex: "^@test/|^(\\.\\./)+(dev|test|e2e|bench)/",
  message: "Release code must not import dev/, test/, e2e/ or bench/.",
};

/** Each directory of src/, with the directories that it must not import. */
const FORBIDDEN_LAYERS = {
  app: ["platform"],
  features: ["app", "platform"],
  components: ["app", "features", "platform", "sync", "db", "crypto"],
  theme: ["app", "features", "platform", "components", "sync", "db", "crypto"],
  sync: ["app", "features", "platform", "components"],
  db: ["app", "features", "platform", "components", "sync"],
  crypto: ["app", "features", "platform", "components", "sync"],
  services: ["app", "features", "platform", "components", "sync"],
  platform: ["app", "features", "sync"],
  domain: ["app", "features", "platform", "components", "sync", "db", "crypto", "services", "theme"],
};

/** A feature may import only features of earlier rows, so features form no cycle. */
const FEATURE_LEVELS = [
  ["about", "app-lock", "people", "places", "ratings"],
  ["ai", "badges", "onboarding", "reminders"],
  ["media", "rescue-call"],
  ["dates", "vault"],
  ["account", "calendar", "profiles", "upcoming"],
  ["backup", "screenshot-import"],
  ["wrapped"],
  ["settings", "shell"],
];

function createImportConfig(directory, ...extraPatterns) {
  const [layer] = directory.split("/");
  const patterns = [
    DEVELOPMENT_IMPORTS,
    { regex: "^node:", message: "Node modules do not exist on a phone." },
    {
      regex: `^(@/|(\\.\\./)+)(${FORBIDDEN_LAYERS[layer].join("|")})/`,
      message: `src/${layer} must not import this layer.`,
    },
    ...extraPatterns,
  ];
  return {
    files: [`src/${directory}/**`],
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

function createFeatureConfig(feature, allowedFeatures) {
  return createImportConfig(`features/${feature}`, {
    regex: `^@/features/(?!(${allowedFeatures.join("|")})/)`,
    message: "FEATURE_LEVELS in eslint.config.js does not allow this import.",
  });
}

// For each file, the last matching entry applies.
const IMPORT_CONFIGS = [
  ...Object.keys(FORBIDDEN_LAYERS).map((layer) => createImportConfig(layer)),
  createImportConfig("domain", {
    regex: "^@?(react|expo)",
    message: "src/domain must not depend on React or Expo.",
  }),
  createFeatureConfig("*", []),
  ...FEATURE_LEVELS.flatMap((features, level) =>
    features.map((feature) => createFeatureConfig(feature, FEATURE_LEVELS.slice(0, level).flat())),
  ),
];

const MISSING_IN_HERMES = "Hermes does not provide this API.";
const MISSING_GLOBALS = [
  ...["crypto", "Buffer", "WebAssembly", "FinalizationRegistry", "Temporal", "Iterator"],
  ...["window", "document", "navigator", "localStorage"],
];
const MISSING_STATIC_METHODS = {
  Object: ["groupBy"],
  Map: ["groupBy"],
  Array: ["fromAsync"],
  Uint8Array: ["fromBase64", "fromHex"],
  RegExp: ["escape"],
  Intl: ["PluralRules", "RelativeTimeFormat", "ListFormat", "Segmenter", "DisplayNames", "Locale"],
};

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "ios/", "android/", "expo-env.d.ts"]),
  expoConfig,
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/no-explicit-any": "error",
      "no-empty": "error",
      // The compiler checks these, and the rules parse all of node_modules to do the same.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    files: ["index.ts", "{src,dev,server/src,api-contract/src}/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  ...IMPORT_CONFIGS,
  {
    files: ["index.ts", "src/*.tsx", "server/src/**", "api-contract/src/**"],
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: [DEVELOPMENT_IMPORTS] }] },
  },
  {
    files: ["index.ts", "src/**", "api-contract/src/**"],
    ignores: TEST_FILES,
    rules: {
      "no-console": "error",
      "no-restricted-globals": [
        "error",
        ...MISSING_GLOBALS.map((name) => ({ name, message: MISSING_IN_HERMES })),
      ],
      "no-restricted-properties": [
        "error",
        ...["toSorted", "toBase64", "toHex"].map((property) => ({ property, message: MISSING_IN_HERMES })),
        ...Object.entries(MISSING_STATIC_METHODS).flatMap(([object, properties]) =>
          properties.map((property) => ({ object, property, message: MISSING_IN_HERMES })),
        ),
        { object: "Date", property: "parse", message: "Hermes and Node parse date strings differently." },
      ],
      "no-restricted-syntax": [
        "error",
        { selector: "Literal[regex.flags=/v/]", message: MISSING_IN_HERMES },
        {
          selector:
            "MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)$/]",
          message: "Hermes has no iterator helpers. Spread the iterator into an array first.",
        },
      ],
    },
  },
  {
    files: ["**/*.config.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
]);
