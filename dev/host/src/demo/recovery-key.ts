/** Every demo person saved this one. The dev app enters it for them. */
export const DEMO_RECOVERY_KEY = "DEM0-DEM0-DEM0-DEM0-DEM0-DEM0-DEM0-DEM0";
