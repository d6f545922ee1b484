const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

module.exports = defineConfig([
  expoConfig,
  { ignores: ["**/dist/", "**/.expo/", "artifacts/", "functions/lib/", "dev/.data/"] },
  {
    // TypeScript already checks these, and they parse every imported package again.
    rules: {
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
]);
