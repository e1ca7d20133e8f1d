module.exports = {
  project: {
    // The CLI applies its default of `true` only when this section is present.
    ios: { automaticPodsInstallation: true },
  },
}
