const VERSION_PATTERN = /^(\d{1,3})\.(\d{1,3})\.(\d{1,3})$/;

/** Returns an integer that increases with `version`, as both stores require: 1.2.3 is 1002003. */
function getBuildNumber(version) {
  const match = VERSION_PATTERN.exec(version);
  if (!match) {
    throw new Error(
      `version=${version} in package.json must be major.minor.patch, each from 0 to 999.`,
    );
  }
  const [major, minor, patch] = match.slice(1).map(Number);
  return major * 1_000_000 + minor * 1000 + patch;
}

module.exports = { getBuildNumber };
