import { useWindowDimensions } from 'react-native';

/** Whether the phone's text is set so large that words need the room of whatever is beside them. */
export const useLargeText = () => useWindowDimensions().fontScale > 1.4;
