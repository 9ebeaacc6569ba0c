/** @type {import("tailwindcss").Config} */
module.exports = {
  content: [`${__dirname}/{app,presentation}/**/*.{ts,tsx}`],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: {
      ...require("./presentation/theme/palette.json"),
      transparent: "transparent",
    },
    extend: { maxWidth: { phone: "480px" } },
  },
};
