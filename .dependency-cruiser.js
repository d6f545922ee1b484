const packages = (...names) => `(^|/)node_modules/(${names.join("|")})/`;

const FIREBASE = ["@firebase", "firebase[^/]*"];
const SHARED = "^src/(rules|audio|data)/";

/** @type {import("dependency-cruiser").IConfiguration} */
module.exports = {
  forbidden: [
    {
      name: "screens-go-through-the-store",
      comment: "A screen imports neither Firebase nor storage.",
      severity: "error",
      from: { path: "^src/(components|hooks)/" },
      to: {
        path: [
          packages(...FIREBASE, "@react-native-async-storage", "expo-file-system", "idb"),
          "^src/services/firebase",
          "^src/storage/",
        ],
        dependencyTypesNot: ["type-only"],
      },
    },
    {
      name: "shared-code-is-pure",
      comment: "The app, the functions and the scripts share it: no React, Expo or Firebase.",
      severity: "error",
      from: { path: SHARED },
      to: {
        path: [packages(...FIREBASE, "@?react[^/]*", "@?expo[^/]*"), "^(src|functions)/"],
        pathNot: SHARED,
      },
    },
    {
      name: "production-stands-alone",
      comment: "The app and the functions ship without dev/ and test/.",
      severity: "error",
      from: { path: "^(index\\.ts$|src/|functions/src/)" },
      to: { path: ["^(dev|test)/", "^src/.*/__tests__/"] },
    },
    {
      name: "no-cycles",
      severity: "error",
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ["type-only"] } },
    },
    {
      name: "imports-resolve",
      comment: "An import that is not found would slip past the other rules.",
      severity: "error",
      from: {},
      to: { couldNotResolve: true },
    },
  ].map((rule) => ({ ...rule, from: { ...rule.from, pathNot: "/__tests__/" } })),
  options: {
    doNotFollow: { path: "node_modules" },
    tsConfig: { fileName: "tsconfig.json" },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["import", "require", "node", "default", "types"],
      mainFields: ["module", "main", "types"],
    },
  },
};
