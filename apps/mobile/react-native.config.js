// iOS receives pushes from APNs directly. Firebase there would need `use_frameworks!`, under which
// react-native-navigation does not compile.
module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms: { ios: null } },
    '@react-native-firebase/messaging': { platforms: { ios: null } },
  },
};
