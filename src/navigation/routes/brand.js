import BrandKitScreen from '../../screens/brand/BrandKitScreen.js';

export const routes = { BrandKit: BrandKitScreen };
