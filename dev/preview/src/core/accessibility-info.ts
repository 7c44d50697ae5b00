import { AccessibilityInfo } from 'react-native';

// A browser cannot detect a screen reader, yet react-native-web always reports one. It also lacks the second function.
AccessibilityInfo.isScreenReaderEnabled = () => Promise.resolve(false);
AccessibilityInfo.announceForAccessibilityWithOptions = (message) =>
  AccessibilityInfo.announceForAccessibility(message);
