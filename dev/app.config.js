const { name, slug, scheme, orientation, platforms, experiments } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  orientation,
  platforms: [...platforms, 'web'],
  experiments: { reactCompiler: experiments.reactCompiler },
};
