export const GRAVITY_MS2 = 9.81;
export const MS_PER_S = 1000;
export const KMH_PER_MPS = 3.6;
export const RAD_PER_DEG = Math.PI / 180;
