import { Fragment } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

/** The router measures the safe area on a phone, but in a browser it reports no insets. */
export const SafeAreaRoot = Platform.OS === 'web' ? SafeAreaProvider : Fragment;
