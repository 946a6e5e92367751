const resolveReactNativeModule = require('@react-native/jest-preset/jest/resolver');

module.exports = function resolveModule(request, options) {
  // uuid and nanoid are dependencies of the server code that the factories run.
  if (['uuid', 'nanoid'].includes(request)) {
    return resolveReactNativeModule(request, { ...options, conditions: ['node', 'require'] });
  }
  // The sheet's worklets are compiled from its source.
  if (request === '@gorhom/bottom-sheet') {
    return resolveReactNativeModule('@gorhom/bottom-sheet/src', options);
  }
  // The `.native` files of react-native-worklets need its native runtime.
  if (`${options.basedir}/${request}`.includes('react-native-worklets')) {
    const extensions = options.extensions?.filter((extension) => !extension.includes('native'));
    return resolveReactNativeModule(request, { ...options, extensions });
  }
  return resolveReactNativeModule(request, options);
};
