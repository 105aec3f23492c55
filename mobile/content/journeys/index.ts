export { lastLantern } from './last-lantern';
export { caminoSarria } from './camino-sarria';
export { viaFrancigena } from './via-francigena';
export { montserrat } from './montserrat';
export { camiDeRonda } from './cami-de-ronda';
export { laugavegur } from './laugavegur';
