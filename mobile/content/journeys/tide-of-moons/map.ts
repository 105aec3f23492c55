// Generated from art/scenes/tide-of-moons/route.ts by `npm run render-art`.
import type { JourneyMap } from '@/domain/journey';

export const map: JourneyMap = {
  sceneHeight: 1920,
  pathSvg:
    'M286 1806C280 1792 281 1779 270 1768C261 1760 252 1760 240 1758C220 1754 204 1763 186 1754C173 1748 167 1739 162 1726C153 1704 156 1688 156 1664C156 1598 156 1556 156 1490C156 1462 147 1442 158 1416C163 1405 169 1397 180 1392C196 1384 211 1396 226 1388C237 1382 242 1374 246 1362C254 1338 248 1321 248 1296C248 1233 248 1193 248 1130C248 1098 258 1076 246 1046C241 1035 235 1027 224 1022C208 1014 192 1026 176 1018C165 1013 160 1005 156 994C148 973 154 958 154 936C154 884 159 851 154 800C151 771 140 753 140 724C140 692 137 669 150 640C159 620 172 611 188 596C201 583 216 582 226 566C237 548 236 533 236 512C236 490 238 474 226 456C212 436 187 442 172 424C160 410 156 397 156 378',
  milestones: [
    { pathEnd: 0.13363, labelSide: 'left', landmark: { x: 232, y: 1624 } },
    { pathEnd: 0.23495, labelSide: 'left', landmark: { x: 274, y: 1478 } },
    { pathEnd: 0.38375, labelSide: 'right', landmark: { x: 126, y: 1290 } },
    { pathEnd: 0.48042, labelSide: 'right', landmark: { x: 128, y: 1124 } },
    { pathEnd: 0.63071, labelSide: 'left', landmark: { x: 176, y: 866 } },
    { pathEnd: 0.75509, labelSide: 'left', landmark: { x: 254, y: 690 } },
    { pathEnd: 0.89995, labelSide: 'right', landmark: { x: 140, y: 512 } },
    { pathEnd: 1, labelSide: 'left', landmark: { x: 240, y: 344 } },
  ],
};
