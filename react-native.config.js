module.exports = {
    dependencies: {
        // ML Kit needs iOS 15.5 and is reported to break Apple Silicon simulator builds. iOS scans
        // with VisionCamera's own object output.
        'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
    },
};
