import AssetCleanupObserver from '../../components/assets/AssetCleanupObserver.js';
import BrandKitScreen from '../../screens/brand/BrandKitScreen.js';

export const routes = { BrandKit: BrandKitScreen };
export const observers = { AssetCleanupObserver };
