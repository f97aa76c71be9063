import { Dimensions } from 'react-native';

// A browser has no text size setting. Screenshots stand in for one with the page's `--text`.
Dimensions.addEventListener('change', ({ window }) => {
  const setting = getComputedStyle(document.documentElement).getPropertyValue('--text');
  window.fontScale = Number(setting) || 1;
});
