const expo = require("eslint-config-expo/flat")

const bench = require("./bench/package.json")

// Each layer may import only those after it.
const layers = ["navigation", "screens", "components", "hooks", "lib"]
const inSource = name => `./src/${name}`
const zones = [
  ...layers.slice(1).map((layer, index) => ({
    target: inSource(layer),
    from: layers.slice(0, index + 1).map(inSource),
  })),
  { target: [...layers, "App.tsx"].map(inSource), from: "./src/device" },
  { target: "./src/device", from: layers.slice(0, -1).map(inSource) },
  { target: ["./src", "./index.ts"], from: ["./dev", "./test", "./bench", "./scripts"] },
]

const message = "Hermes, the phone's JavaScript engine, lacks this."
const missingProperties = [
  ...["toSorted", "toBase64", "toHex", "setFromBase64", "formatToParts"].map(property => ({
    property,
  })),
  ...Object.entries({
    Object: ["groupBy"],
    Map: ["groupBy"],
    Array: ["fromAsync"],
    Uint8Array: ["fromBase64", "fromHex"],
    Intl: [
      "DisplayNames",
      "PluralRules",
      "RelativeTimeFormat",
      "ListFormat",
      "Segmenter",
      "Locale",
    ],
  }).flatMap(([object, properties]) => properties.map(property => ({ object, property }))),
]
const missingGlobals = [
  "Temporal",
  "Iterator",
  "Buffer",
  "crypto",
  "document",
  "window",
  "localStorage",
]
const iteratorHelper =
  "CallExpression[callee.property.name=/^(map|filter|flatMap|reduce|find|some|every|forEach|take|drop|toArray)$/]" +
  "[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]" +
  "[callee.object.callee.object.name!='Object']"

const iconBarrel = {
  name: "lucide-react-native",
  allowTypeImports: true,
  message: "Import lucide-react-native/icons/<name>: the barrel bundles every icon.",
}

module.exports = [
  ...expo,
  // Libraries such as fast-check and papaparse are documented with their default import.
  { rules: { "import/no-named-as-default-member": "off" } },
  {
    ignores: [
      "**/dist/**",
      "**/.expo/**",
      "android",
      "ios",
      "test-results",
      "src/uniwind-types.d.ts",
    ],
  },
  {
    files: ["**/*.cjs", "**/*.config.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    // The benchmark's own packages are installed only when it first runs.
    files: ["bench/**/*.ts"],
    settings: { "import/core-modules": Object.keys(bench.devDependencies) },
  },
  {
    files: ["{src,dev}/**/*.{ts,tsx}"],
    ignores: ["**/*.test.ts", "src/navigation/routes/*"],
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["index.ts", "src/**/*.{ts,tsx}"],
    ignores: ["**/*.test.ts"],
    settings: { "import/resolver": { typescript: true } },
    rules: {
      "import/no-restricted-paths": ["error", { zones }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "no-console": "error",
      // Flags what the React Compiler would silently leave unoptimised.
      "react-hooks/todo": "error",
      "no-restricted-imports": ["error", { paths: [iconBarrel], patterns: ["node:*"] }],
      "no-restricted-globals": ["error", ...missingGlobals.map(name => ({ name, message }))],
      "no-restricted-properties": ["error", ...missingProperties.map(ban => ({ ...ban, message }))],
      "no-restricted-syntax": ["error", { selector: iteratorHelper, message }],
    },
  },
  {
    files: ["src/lib/**/*.ts"],
    ignores: ["**/*.test.ts"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^(react$|react-native|@react-n|expo($|-)|@expo|uniwind|node:)",
              allowTypeImports: true,
              message: "lib/ is plain TypeScript; reach the phone through lib/services.",
            },
          ],
        },
      ],
    },
  },
]
