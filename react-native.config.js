// Autolinking includes devDependencies. WatermelonDB is only the sync benchmark's baseline, and simdjson comes with it.
const UNLINKED = { platforms: { ios: null, android: null } };

module.exports = { dependencies: { "@nozbe/watermelondb": UNLINKED, "@nozbe/simdjson": UNLINKED } };
