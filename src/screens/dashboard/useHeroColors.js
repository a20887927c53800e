import { useTheme } from '@/context/ThemeContext';

const LIGHT_HERO = { background: 'brand', text: 'onBrand', accent: 'onBrand', overlay: 'brandOverlay', button: 'dark' };
const DARK_HERO = { background: 'card', text: 'text', accent: 'brand', overlay: 'track', button: 'primary' };

/** Returns the colour names and the button variant of the Dashboard's hero, which is yellow in light mode only. */
export function useHeroColors() {
  return useTheme().isDark ? DARK_HERO : LIGHT_HERO;
}
