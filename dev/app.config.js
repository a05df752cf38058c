const { name, slug, scheme, orientation, platforms, experiments } = require('../app.config');

module.exports = {
  name,
  slug,
  scheme,
  orientation,
  platforms: [...platforms, 'web'],
  web: { favicon: '../assets/images/icon.png' },
  experiments: { reactCompiler: experiments.reactCompiler },
};
