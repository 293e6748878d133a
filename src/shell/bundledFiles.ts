/** Every route and every file of strings, as Metro lists them. Each is evaluated on first use. */
export const bundledFiles = {
  routes: require.context('../../app', true, /\.tsx$/),
  locales: require.context('../shared/i18n/locales', true, /\.json$/),
};

export type BundledFiles = typeof bundledFiles;
